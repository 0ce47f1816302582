import type { App } from './feature';

/** Every route of this scope gets its body as a Buffer, whatever type it claims to be. */
export function takeBodiesAsBytes(app: App): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
}
