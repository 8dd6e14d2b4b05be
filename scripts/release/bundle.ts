import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';

import { OUTPUT_DIRECTORY, type Platform, REACT_NATIVE_CLI, runNodeScript } from './project';

const HERMES_COMPILER_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_COMPILER_DIRECTORY}/hermesc`;
/** As in both native builds, debug information goes to a source map instead of the bytecode. */
const HERMES_FLAGS = ['-O', '-w', '-emit-binary', '-output-source-map'];

export interface Bundle {
  platform: Platform;
  codePath: string;
  sourceMapPath: string;
  assetDirectory: string;
}

/** Runs Metro with the options that Gradle and Xcode pass for a Hermes release build. */
export function buildBundle(platform: Platform): Bundle {
  const directory = `${OUTPUT_DIRECTORY}/${platform}`;
  const bundle = {
    platform,
    codePath: `${directory}/index.bundle`,
    sourceMapPath: `${directory}/index.bundle.map`,
    assetDirectory: `${directory}/resources`,
  };
  mkdirSync(directory, { recursive: true });
  runNodeScript(REACT_NATIVE_CLI, [
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--reset-cache',
    `--bundle-output=${bundle.codePath}`,
    `--sourcemap-output=${bundle.sourceMapPath}`,
    `--assets-dest=${bundle.assetDirectory}`,
  ]);
  return bundle;
}

/** Returns the path of the bytecode file. */
export function compileBytecode({ codePath }: Bundle): string {
  const bytecodePath = `${codePath}.hbc`;
  execFileSync(HERMES_COMPILER, [...HERMES_FLAGS, '-out', bytecodePath, codePath], {
    stdio: 'inherit',
  });
  return bytecodePath;
}
