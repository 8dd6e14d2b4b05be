import { listClipFiles, listClipPaths } from '../../scripts/audio/clipFiles';
import { listClips } from '../../scripts/audio/clips';
import { listOrphanedFiles, listOutdatedClips, readManifest } from '../../scripts/audio/manifest';
import { MAX_AUDIO_MB, measureSizeMb } from '../../scripts/release/sizeBudget';
import { findDuplicates } from '../../test/findDuplicates';
import { bundledContent } from './bundledContent';
import { createCatalog } from './catalog';

const clips = listClips(createCatalog(bundledContent));
const expectedFiles = clips.map((clip) => clip.file);
const existingFiles = listClipFiles();

describe('audio file names', () => {
  it('stay distinct when Android flattens them to resource names', () => {
    const resourceNames = expectedFiles.map((file) =>
      file
        .toLowerCase()
        .replaceAll('/', '_')
        .replace(/[^a-z0-9_]/g, ''),
    );

    expect(findDuplicates(resourceNames)).toEqual([]);
  });
});

describe('audio files (update them with npm run generate:audio)', () => {
  it('exist for every clip', () => {
    expect(expectedFiles.filter((file) => !existingFiles.includes(file))).toEqual([]);
  });

  it('include no orphan', () => {
    expect(listOrphanedFiles(clips, existingFiles)).toEqual([]);
  });

  it('were generated from the current text, dictionaries and settings', () => {
    const outdatedClips = listOutdatedClips(clips, readManifest(), existingFiles);

    expect(outdatedClips.map((clip) => clip.file)).toEqual([]);
  });

  it('fit in the size budget', () => {
    expect(measureSizeMb(listClipPaths())).toBeLessThanOrEqual(MAX_AUDIO_MB);
  });
});
