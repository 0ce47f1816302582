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
  send: (mail: Mail) => Promise<void>;
}

// Below the app's 15 seconds, so that it hears the real reason.
const TIMEOUT_MS = 10_000;

export async function smtpMailer(url: string, from: string): Promise<Mailer> {
  const { createTransport } = await import('nodemailer');
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  const address = /<(.+)>/.exec(from)?.[1] ?? from;
  return {
    async send({ senderName, ...mail }) {
      const { rejected } = await transport.sendMail({
        ...mail,
        from: senderName ? { name: senderName, address } : from,
      });
      if (rejected?.includes(mail.to)) throw new Error(`${mail.to} was not accepted`);
    },
  };
}
