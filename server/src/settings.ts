import { homedir } from 'node:os';
import { join } from 'node:path';
import { z } from 'zod';

const PORT_RULE = 'must be a whole number from 0 to 65535';

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const settingsSchema = z
  .object({
    PORT: z
      .string()
      .regex(/^\d+$/, PORT_RULE)
      .transform(Number)
      .pipe(z.number().max(65535, PORT_RULE))
      .default(3000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string().default(join(homedir(), '.classbook')),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/name')
      .optional(),
    PUBLIC_URL: z
      .url({ protocol: /^https?$/, error: 'must look like https://classbook.example', abort: true })
      .refine((url) => new URL(url).pathname === '/', 'must have no path after the host')
      .transform((url) => new URL(url).origin)
      .optional(),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: 'must look like smtp://user:password@host:587' })
      .optional(),
    MAIL_FROM: z.string().includes('@', 'must hold an e-mail address').optional(),
    PAYMENT_PROCESSOR: z.string().optional(),
    TRUST_PROXY: z
      .string()
      .refine(
        (list) => list.split(',').every((entry) => proxySchema.safeParse(entry.trim()).success),
        'must list addresses or ranges, such as 127.0.0.1,10.0.0.0/8',
      )
      .optional(),
    IOS_APP_ID: z
      .string()
      .regex(/^\w{10}\.[\w.-]+$/, 'must look like ABCDE12345.app.classbook')
      .optional(),
    ANDROID_PACKAGE: z.string().default('app.classbook'),
    ANDROID_CERT_SHA256: z
      .string()
      .toUpperCase()
      .regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, 'must be 32 bytes in hex, joined by colons')
      .optional(),
  })
  .refine(({ SMTP_URL, MAIL_FROM }) => !SMTP_URL || MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'is needed when SMTP_URL is set',
  });

export type Settings = z.infer<typeof settingsSchema>;

/** A reason not to start that the operator can mend. It is shown without a stack trace. */
export class StartupError extends Error {}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}.`);
  throw new StartupError(problems.join('\n'));
}
