import { createTone } from '../../test/createTone';
import {
  concatenateSamples,
  createSilence,
  measureDurationMs,
  measurePeakDbfs,
  measureSpeechLevelDbfs,
  normalizeLevel,
  padLeadingSilence,
} from './signal';

describe('measureSpeechLevelDbfs', () => {
  it('ignores pauses', () => {
    const samples = concatenateSamples([createTone(200, -12), createSilence(2000)]);

    expect(measureSpeechLevelDbfs(samples)).toBeCloseTo(-12);
  });
});

describe('normalizeLevel', () => {
  it.each([-40, -6])('scales speech at %d dBFS to -19 dBFS', (levelDbfs) => {
    expect(measureSpeechLevelDbfs(normalizeLevel(createTone(200, levelDbfs)))).toBeCloseTo(-19);
  });

  it('limits the gain so that the peak stays at -2 dBFS', () => {
    const samples = concatenateSamples([createTone(1000, -30), createTone(1, -6)]);

    expect(measurePeakDbfs(normalizeLevel(samples))).toBeCloseTo(-2);
  });
});

describe('padLeadingSilence', () => {
  it('extends a short silence to 200 ms', () => {
    const samples = concatenateSamples([createSilence(60), createTone(500, -19)]);

    expect(measureDurationMs(padLeadingSilence(samples))).toBe(700);
  });

  it('keeps a longer silence', () => {
    const samples = concatenateSamples([createSilence(400), createTone(500, -19)]);

    expect(measureDurationMs(padLeadingSilence(samples))).toBe(900);
  });
});
