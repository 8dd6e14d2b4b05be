import { readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import type { Bundle } from './bundle';

const DEVELOPMENT_SOURCE_PATTERNS = [
  /^(dev|test|scripts)\//,
  /^src\/.*\.test\.tsx?$/,
  /(^|\/)node_modules\/(react-native-web|react-dom)\//,
];

/** The key of one compiled rule. The class name alone also appears in the components' code. */
const COMPILED_STYLE_RULE = '"flex-1":{';

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** Returns the path of every bundled module, relative to the repository root. */
export function readBundleSources({ sourceMapPath }: Bundle): string[] {
  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(sourceMapPath, 'utf8')));
  return sources.map((source) => path.relative('.', source));
}

export function checkSources(sources: readonly string[]): void {
  // If the paths had another root, the patterns would match nothing and prove nothing.
  if (!sources.includes('src/App.tsx')) {
    throw new Error('source map does not list src/App.tsx');
  }
  const developmentSources = sources.filter((source) =>
    DEVELOPMENT_SOURCE_PATTERNS.some((pattern) => pattern.test(source)),
  );
  if (developmentSources.length > 0) {
    throw new Error(`bundle contains development code: ${developmentSources.join(', ')}`);
  }
}

/** Metro succeeds even when NativeWind compiles no styles, which leaves every screen unstyled. */
export function checkCompiledStyles({ codePath }: Bundle): void {
  if (!readFileSync(codePath, 'utf8').includes(COMPILED_STYLE_RULE)) {
    throw new Error(`${codePath} lacks the NativeWind rule ${COMPILED_STYLE_RULE}`);
  }
}
