/** Checks everything about a release build that can be checked without a platform SDK. */
import { rmSync } from 'node:fs';

import { listClipPaths } from './audio/clipFiles';
import { checkClipsAreBundled, checkResourceNames } from './release/audioAssets';
import { buildBundle, compileBytecode } from './release/bundle';
import { checkCompiledStyles, checkSources, readBundleSources } from './release/bundleContents';
import { checkAutolinking, runCodegen } from './release/nativeModules';
import { OUTPUT_DIRECTORY, PLATFORMS } from './release/project';
import { checkSize, MAX_AUDIO_MB, MAX_BYTECODE_MB } from './release/sizeBudget';

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });

console.log(`Autolinking: ${checkAutolinking()} native libraries on both platforms`);

const clips = listClipPaths();
checkResourceNames(clips);
console.log(checkSize(`Audio, ${clips.length} clips`, clips, MAX_AUDIO_MB));

for (const platform of PLATFORMS) {
  console.log(`Building the ${platform} bundle…`);
  runCodegen(platform);
  const bundle = buildBundle(platform);
  checkSources(readBundleSources(bundle));
  checkCompiledStyles(bundle);
  checkClipsAreBundled(clips, bundle);
  console.log(checkSize(`Bytecode, ${platform}`, [compileBytecode(bundle)], MAX_BYTECODE_MB));
}

console.log(`Release checks passed. The output is in ${OUTPUT_DIRECTORY}.`);
