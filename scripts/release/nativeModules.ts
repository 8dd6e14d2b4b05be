import { existsSync } from 'node:fs';

import { z } from 'zod';

import { dependencies } from '../../package.json';
import {
  OUTPUT_DIRECTORY,
  type Platform,
  PLATFORMS,
  REACT_NATIVE_CLI,
  runNodeScript,
} from './project';

const CODEGEN_SCRIPT = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';

/** The part of `react-native config` that Gradle and CocoaPods link from. */
const autolinkingSchema = z.object({
  dependencies: z.record(
    z.string(),
    z.object({ platforms: z.record(z.enum(PLATFORMS), z.object({}).nullable()) }),
  ),
});

function hasNativeCode(packageName: string): boolean {
  return PLATFORMS.some((platform) => existsSync(`node_modules/${packageName}/${platform}`));
}

/** Returns the number of native libraries. Throws if one is not linked on both platforms. */
export function checkAutolinking(): number {
  const config = autolinkingSchema.parse(JSON.parse(runNodeScript(REACT_NATIVE_CLI, ['config'])));
  const nativeLibraries = Object.keys(dependencies).filter(hasNativeCode);
  for (const library of nativeLibraries) {
    for (const platform of PLATFORMS) {
      if (!config.dependencies[library]?.platforms[platform]) {
        throw new Error(`${library} is not autolinked on ${platform}`);
      }
    }
  }
  return nativeLibraries.length;
}

/** Throws if the native interface of a library cannot be generated from its specification. */
export function runCodegen(platform: Platform): void {
  runNodeScript(CODEGEN_SCRIPT, [
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${OUTPUT_DIRECTORY}/${platform}/codegen`,
  ]);
}
