import type { SpeechClip } from './clips';
import { calculateInputHash, listOrphanedFiles, listOutdatedClips } from './manifest';
import { BDL, CLB } from './voices';

const clip: SpeechClip = {
  kind: 'speech',
  file: 'en/example.mp3',
  voice: BDL,
  segments: [{ text: 'Ready?', hasFinalRise: true }],
};
const manifest = new Map([[clip.file, calculateInputHash(clip)]]);

describe('listOutdatedClips', () => {
  it('omits a clip whose file was generated from the same input', () => {
    expect(listOutdatedClips([clip], manifest, [clip.file])).toEqual([]);
  });

  it('includes a clip whose file is missing', () => {
    expect(listOutdatedClips([clip], manifest, [])).toEqual([clip]);
  });

  it.each([
    ['text', { ...clip, segments: [{ text: 'Set?', hasFinalRise: true }] }],
    ['intonation', { ...clip, segments: [{ text: 'Ready?', hasFinalRise: false }] }],
    ['voice', { ...clip, voice: CLB }],
  ])('includes a clip whose %s changed', (_input, changedClip) => {
    expect(listOutdatedClips([changedClip], manifest, [clip.file])).toEqual([changedClip]);
  });
});

describe('listOrphanedFiles', () => {
  it('returns the files that belong to no clip', () => {
    expect(listOrphanedFiles([clip], [clip.file, 'en/removed.mp3'])).toEqual(['en/removed.mp3']);
  });
});
