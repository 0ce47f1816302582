import type { Page } from '@classbook/core/fields';
import { create, isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { SERVER_URL } from '../../device/addresses';
import { Unreachable } from '../problems';
import { currentAccountId, dropGrant, useGrantStore } from './grant';
import { useConnection } from './useConnection';

const http = create({ baseURL: SERVER_URL, timeout: 15_000 });
/** The limit is on the whole transfer, and a photo takes minutes on a weak signal. */
const FILE_TIMEOUT_MS = 180_000;

/** A network's sign-in page, or a proxy with nothing behind it, answers in the server's place. */
function isOwn({ status, headers }: AxiosResponse): boolean {
  const type = String(headers['content-type']);
  return status >= 300 ? type.includes('json') || status === 413 : !type.includes('html');
}

async function send<Reply>(request: AxiosRequestConfig): Promise<Reply> {
  const { grant } = useGrantStore.getState();
  const headers = { ...request.headers, ...(grant && { Authorization: `Bearer ${grant.token}` }) };
  const outcome = await http.request<Reply>({ ...request, headers }).catch((error: unknown) => {
    if (isAxiosError(error)) return error;
    throw error;
  });
  const failure = isAxiosError(outcome) ? outcome : null;
  const response = isAxiosError(outcome) ? outcome.response : outcome;
  const isOffline = !response || !isOwn(response);
  useConnection.setState({ isOffline });
  if (isOffline) throw new Unreachable(failure?.code === 'ECONNABORTED');
  if (response.status === 401 && grant && grant === useGrantStore.getState().grant)
    await dropGrant();
  if (failure) throw failure;
  // Its caller would keep a late reply under whichever account is signed in by now.
  const reader = currentAccountId();
  if (grant && reader && reader !== grant.accountId)
    throw new Error('Another account has signed in since.');
  return response.data as Reply;
}

export const api = {
  get: <Reply>(url: string, params?: object): Promise<Reply> => send({ url, params }),

  post: <Reply>(url: string, data?: unknown, idempotencyKey?: string): Promise<Reply> =>
    send({
      method: 'post',
      url,
      data,
      headers: idempotencyKey ? { 'Idempotency-Key': idempotencyKey } : {},
    }),

  patch: <Reply>(url: string, data?: unknown): Promise<Reply> =>
    send({ method: 'patch', url, data }),

  delete: <Reply>(url: string, data?: unknown): Promise<Reply> =>
    send({ method: 'delete', url, data }),

  /** Posts a file as the whole body. */
  upload: <Reply>(url: string, bytes: Uint8Array, type: string, params?: object): Promise<Reply> =>
    send({
      method: 'post',
      url,
      params,
      data: bytes.slice().buffer,
      headers: { 'Content-Type': type },
      timeout: FILE_TIMEOUT_MS,
    }),

  /** Follows a list's pages to its end, or until it has `atLeast` items. */
  async getAll<Item>(url: string, params?: object, atLeast: number = Infinity): Promise<Item[]> {
    const items: Item[] = [];
    let cursor: string | null = null;
    do {
      const page: Page<Item> = await send({ url, params: { ...params, cursor } });
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor && items.length < atLeast);
    return items;
  },

  getBytes: async (url: string, params?: object): Promise<Uint8Array<ArrayBuffer>> =>
    new Uint8Array(
      await send<ArrayBuffer>({
        url,
        params,
        responseType: 'arraybuffer',
        timeout: FILE_TIMEOUT_MS,
      }),
    ),
};
