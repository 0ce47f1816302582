import type { FastifyReply } from 'fastify';

class Markup {
  constructor(readonly text: string) {}
}

const escaped = (text: string): string =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

/** Markup in which every value stays text, unless it is markup made here. */
export function html(parts: TemplateStringsArray, ...values: (string | Markup)[]): Markup {
  const safe = values.map((value) => (value instanceof Markup ? value.text : escaped(value)));
  return new Markup(String.raw({ raw: parts }, ...safe));
}

/** A bare page, for the few that the server writes itself. */
export function sendPage(
  reply: FastifyReply,
  { title, head = html``, body }: { title: string; head?: Markup; body: Markup },
): FastifyReply {
  const page = html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>${title}</title>
        ${head}
        <style>
          main {
            max-width: 26rem;
            margin: 4rem auto;
            padding: 0 1rem;
            font:
              1rem/1.5 system-ui,
              sans-serif;
            overflow-wrap: anywhere;
          }
          button {
            width: 100%;
            min-height: 3rem;
            margin-top: 0.75rem;
            border: 1px solid;
            border-radius: 0.75rem;
            background: none;
            font: inherit;
          }
          button:first-child {
            background: #7c3aed;
            color: #fff;
          }
        </style>
      </head>
      <body>
        <main>
          <h1>${title}</h1>
          ${body}
        </main>
      </body>
    </html>`;
  return reply.type('text/html; charset=utf-8').send(page.text);
}
