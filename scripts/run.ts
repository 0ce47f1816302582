import { spawnSync } from 'node:child_process';

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a command in this terminal, and ends this program if it fails. */
export function run(
  command: string,
  options: { cwd?: string; env?: NodeJS.ProcessEnv } = {},
): void {
  const env = { ...process.env, ...options.env };
  const { status } = spawnSync(command, { shell: true, stdio: 'inherit', cwd: options.cwd, env });
  if (status !== 0) process.exit(status ?? 1);
}
