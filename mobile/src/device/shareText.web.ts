import { copyText } from './clipboard';

/** Most desktop browsers have no share sheet, so the message is copied. */
export async function shareText(_subject: string, message: string): Promise<'copied'> {
  await copyText(message);
  return 'copied';
}
