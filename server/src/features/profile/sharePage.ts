import { publicNameOf, shareLinkOf } from '@classbook/core/bookings/profile';
import { Refusal } from '@classbook/core/refusal';
import type { FastifyReply } from 'fastify';
import { html, sendPage } from '../../http/html';
import type { Parts } from '../../parts';
import { getAccount } from '../account/store';
import { scopeOfProfile } from './reading';

/** Gives link previews her name, bio and photo, and sends a browser on to the profile's screen. */
export async function sendSharePage(
  parts: Parts,
  typedHandle: string,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const scope = await scopeOfProfile(parts, typedHandle).catch((error: unknown) => {
    if (error instanceof Refusal) return null;
    throw error;
  });
  if (!scope) {
    const body = html`<p>Check the link, or ask the instructor for a new one.</p>`;
    return sendPage(reply.code(404), { title: 'This profile was not found', body });
  }
  const account = await getAccount(scope);
  const [title, handle] = [publicNameOf(account), account.handle ?? ''];
  const summary =
    Array.from(account.bio).slice(0, 200).join('') || 'Classes, events and private sessions.';
  const image = account.photoUrl
    ? html`<meta property="og:image" content="${parts.publicUrl() + account.photoUrl}" />`
    : '';
  return sendPage(reply, {
    title,
    head: html`<meta name="description" content="${summary}" />
      <meta property="og:type" content="profile" />
      <meta property="og:title" content="${title}" />
      <meta property="og:description" content="${summary}" />
      <meta property="og:url" content="${shareLinkOf(parts.publicUrl(), handle)}" />
      ${image}
      <meta http-equiv="refresh" content="0; url=/app/@${handle}" />`,
    body: html`<p><a href="/app/@${handle}">See classes and book</a></p>`,
  });
}
