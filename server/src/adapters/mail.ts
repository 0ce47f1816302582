export interface Mail {
  to: string;
  cc?: string;
  replyTo?: string;
  /** Shown as the sender's name, beside the server's own address. */
  senderName?: string;
  subject: string;
  text: string;
  headers?: Record<string, string>;
  attachments?: { filename: string; content: Buffer; contentType: string }[];
}

export interface Mailer {
  /** Resolves once the mail server has accepted the mail for its main recipient. */
  send: (mail: Mail) => Promise<{ refusedCopy?: string } | void>;
}

/**
 * refused: turned down for good. failed: not sent, but worth another try. uncertain: handed over
 * with no answer, so it may have been delivered.
 */
type Outcome = 'refused' | 'failed' | 'uncertain';

export class MailFailure extends Error {
  constructor(
    readonly outcome: Outcome,
    cause: unknown,
  ) {
    super(`Sending mail ended as ${outcome}`, { cause });
  }
}

// Below the app's 15 seconds, so that it hears the real reason.
const TIMEOUT_MS = 10_000;

function outcomeOf(error: unknown, isHandedOver: boolean): Outcome {
  const { responseCode, code } = error as { responseCode?: number; code?: string };
  if (!responseCode) return isHandedOver ? 'uncertain' : 'failed';
  return responseCode >= 500 && (code === 'EENVELOPE' || code === 'EMESSAGE')
    ? 'refused'
    : 'failed';
}

/** Its `send` rejects with a MailFailure, within the time-out. */
export async function smtpMailer(
  url: string,
  from: string,
  timeoutMs: number = TIMEOUT_MS,
): Promise<Mailer> {
  const { createTransport } = await import('nodemailer');
  const address = /<(.+)>/.exec(from)?.[1] ?? from;
  return {
    async send({ senderName, ...mail }) {
      const transport = createTransport(url);
      let isHandedOver = false;
      // The message is read to its end only once the mail server has asked for it.
      transport.use('stream', ({ message }, done) => {
        message.processFunc((stream) => stream.once('end', () => (isHandedOver = true)));
        done();
      });
      const { rejected } = await transport
        .sendMail({
          ...mail,
          from: senderName ? { name: senderName, address } : from,
          signal: AbortSignal.timeout(timeoutMs),
        })
        .catch((error: unknown) => {
          throw new MailFailure(outcomeOf(error, isHandedOver), error);
        })
        .finally(() => transport.close());
      if (rejected?.includes(mail.to))
        throw new MailFailure('refused', 'Only the copy was accepted');
      return rejected?.length ? { refusedCopy: mail.cc } : {};
    },
  };
}
