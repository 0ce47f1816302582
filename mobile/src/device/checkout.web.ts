/** In the same tab: a browser blocks a new one that opens after a request. */
export async function openCheckout(url: string): Promise<void> {
  location.assign(url);
}
