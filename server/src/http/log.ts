import type { FastifyError, FastifyServerOptions } from 'fastify';

/** Where an error arose, without its message: drivers and parsers quote the data in theirs. */
function describe({ name, code, stack = '' }: FastifyError): {
  type: string;
  message: string;
  stack: string;
} {
  const frames = stack.split('\n').filter((line) => /^ {4}at .*:\d+\)?$/.test(line));
  return { type: name, message: code ?? name, stack: frames.join('\n') };
}

/** Warnings and errors, as lines of JSON on stderr that hold nothing a user sent. */
export const LOGGER: FastifyServerOptions['logger'] = {
  level: 'warn',
  // Request lines would put clients' addresses and the secrets of links into the log.
  serializers: { req: ({ method }) => ({ method }), err: describe },
  // Fastify's own messages name the path, which can hold a secret too.
  hooks: {
    logMethod([details, message], log) {
      const text = typeof details === 'string' ? details : (message ?? '');
      log.call(this, typeof details === 'string' ? {} : details, text.replace(/\/[^\s"]+/g, '/…'));
    },
  },
  // The console swallows a failed write, so a full disk under the log cannot stop the server.
  stream: { write: (line) => console.error(line.trimEnd()) },
};
