import {execFileSync} from 'node:child_process';

export const PLATFORMS = ['android', 'ios'] as const;
export type PlatformName = (typeof PLATFORMS)[number];

/** Runs a `react-native` command and returns its standard output. Throws when the command fails. */
export function runReactNative(
  command: string,
  options: Record<string, string> = {},
): string {
  const flags = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  return execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', command, ...flags],
    {
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
}
