import { firstKeptMonth } from '@classbook/core/edits/months';
import type { EditRefusal, SyncReply, SyncRequest } from '@classbook/core/edits/sync';
import type { Instant } from '@classbook/core/time/days';
import type { Command } from '../outbox/command';
import { nextBatch } from '../outbox/queue';
import { refusalIn } from '../problems';
import { advance, tagsOf, type Interests } from './head';
import type { Holdings } from './holdings';

export type Post = (request: SyncRequest) => Promise<SyncReply>;

async function markRefused(
  { store, keep }: Holdings,
  command: Command | undefined,
  refusal: EditRefusal,
): Promise<void> {
  // Another tab may have settled it meanwhile.
  if (!command || !store.getState().commands.includes(command)) return;
  const { code, message } = refusal;
  await keep({ ...command, refusal }).catch(() => keep({ ...command, refusal: { code, message } }));
}

/** Sends the next queued edits, if any, and takes in the server's reply. */
export async function exchange(
  holdings: Holdings,
  post: Post,
  interests: () => Interests,
  now: Instant,
): Promise<void> {
  const { store, inTurn, reload, settle } = holdings;
  await inTurn(reload);
  const { head, packs, commands } = store.getState();
  const batch = nextBatch(commands);
  const request = {
    edits: batch.map(({ id, edit }) => ({ id, edit })),
    since: head?.changeCount ?? null,
    from: firstKeptMonth(now),
    tags: tagsOf(head, packs, interests().watched),
  };

  let reply: SyncReply;
  try {
    reply = await post(request);
  } catch (error) {
    // One edit that the server cannot even read must not hold up the rest.
    const refusal = refusalIn(error);
    const culprit = batch[Number(/^edits\.(\d+)/.exec(refusal?.field ?? '')?.[1])];
    if (!refusal || !culprit) throw error;
    return inTurn(() => markRefused(holdings, culprit, refusal));
  }

  await inTurn(async () => {
    await reload();
    const latest = store.getState().head;
    const isOvertaken = latest !== head && (latest?.changeCount ?? -1) > reply.changeCount;
    const arrived = Object.fromEntries(reply.copies.map(({ tag, packed }) => [tag, packed]));
    const accepted = batch.slice(0, reply.accepted);
    await (isOvertaken
      ? settle(accepted)
      : settle(accepted, advance(head, request, reply, interests()), arrived));
    if (reply.refusal) await markRefused(holdings, batch[reply.accepted], reply.refusal);
  });
}
