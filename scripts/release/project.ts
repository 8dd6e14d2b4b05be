import { execFileSync } from 'node:child_process';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** Like every path in these scripts, relative to the repository root, where npm runs them. */
export const OUTPUT_DIRECTORY = 'build/release';

export const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';

/** Returns the script's standard output. Throws if it exits with a nonzero status. */
export function runNodeScript(scriptPath: string, scriptArguments: readonly string[]): string {
  return execFileSync(process.execPath, [scriptPath, ...scriptArguments], {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
