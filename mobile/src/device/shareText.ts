import { Share } from 'react-native';

export type TextShared = 'shared' | 'copied' | 'dismissed';

/** Opens the share sheet with a message. Only iOS tells whether it was dismissed. */
export async function shareText(subject: string, message: string): Promise<TextShared> {
  const { action } = await Share.share({ title: subject, message }, { subject });
  return action === Share.dismissedAction ? 'dismissed' : 'shared';
}
