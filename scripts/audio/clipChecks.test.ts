import { createTone } from '../../test/createTone';
import { findClipDefect } from './clipChecks';
import type { Clip } from './clips';
import { createSilence } from './signal';
import { BDL } from './voices';

const speechClip: Clip = {
  kind: 'speech',
  file: 'en/example.mp3',
  voice: BDL,
  segments: [{ text: 'Throw the fastball.', hasFinalRise: false }],
};
const silenceClip: Clip = { kind: 'silence', file: 'silence/silence_750.mp3', durationMs: 750 };

describe('findClipDefect', () => {
  it('accepts speech with a normal level and duration', () => {
    expect(findClipDefect(speechClip, createTone(1500, -19))).toBeNull();
  });

  it.each([
    ['empty', createSilence(0), 'speech level'],
    ['silent', createSilence(1500), 'speech level'],
    ['clipped', createTone(1500, 0), 'peak'],
    ['too short for its text', createTone(300, -19), 'duration 300 ms'],
    ['too long for its text', createTone(6000, -19), 'duration 6000 ms'],
  ])('rejects speech that is %s', (_defect, samples, expectedMessage) => {
    expect(findClipDefect(speechClip, samples)).toContain(expectedMessage);
  });

  it('accepts a silence of its declared duration', () => {
    expect(findClipDefect(silenceClip, createSilence(750))).toBeNull();
  });

  it('rejects a silence of another duration', () => {
    expect(findClipDefect(silenceClip, createSilence(1000))).toContain('duration 1000 ms');
  });
});
