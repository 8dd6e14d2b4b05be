import type { Speaker } from '../../src/domain/contentSources';
import { getSpeakerVoices } from './casting';
import { CLB } from './voices';

const MALE_SPEAKERS: Speaker[] = ['coach', 'player', 'teammate', 'umpire'];
const SPEAKERS: Speaker[] = [...MALE_SPEAKERS, 'trainer', 'reporter', 'clerk'];
const SPEAKER_PAIRS = SPEAKERS.flatMap((first, index) =>
  SPEAKERS.slice(index + 1).map((second): [Speaker, Speaker] => [first, second]),
);

describe('getSpeakerVoices', () => {
  it.each(SPEAKER_PAIRS)('gives %s and %s different voices in each language', (first, second) => {
    const firstVoices = getSpeakerVoices(first, [first, second]);
    const secondVoices = getSpeakerVoices(second, [first, second]);

    expect(firstVoices.en).not.toEqual(secondVoices.en);
    expect(firstVoices.es).not.toEqual(secondVoices.es);
  });

  it.each(MALE_SPEAKERS)('never gives the %s the female voice', (speaker) => {
    const voices = SPEAKERS.map((other) => getSpeakerVoices(speaker, [speaker, other]).en);

    expect(voices).not.toContain(CLB);
  });
});
