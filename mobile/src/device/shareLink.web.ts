import { copyText } from './clipboard';

/** Copies the link where the browser has no share sheet. */
export async function shareLink(url: string): Promise<'shared' | 'copied'> {
  try {
    await navigator.share({ url });
  } catch (error) {
    if ((error as Error).name === 'AbortError') return 'shared';
    await copyText(url);
    return 'copied';
  }
  return 'shared';
}
