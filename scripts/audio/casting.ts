import type { Speaker } from '../../src/domain/contentSources';
import { BDL, BDL_RAISED, CLB, MATEO, MATEO_LOWERED, type VoicePair } from './voices';

export const ITEM_VOICES: VoicePair = { en: BDL, es: MATEO };
export const ANNOUNCEMENT_VOICES: VoicePair = { en: CLB, es: MATEO };
export const COACH_VOICES: VoicePair = { en: BDL, es: MATEO_LOWERED };
export const PLAYER_VOICES: VoicePair = { en: BDL_RAISED, es: MATEO };
const STAFF_VOICES: VoicePair = { en: CLB, es: MATEO_LOWERED };

/** In a dialogue, the speaker with the highest priority keeps `voices`. */
const SPEAKER_ROLES: Record<Speaker, { priority: number; voices: VoicePair }> = {
  coach: { priority: 6, voices: COACH_VOICES },
  umpire: { priority: 5, voices: COACH_VOICES },
  trainer: { priority: 4, voices: STAFF_VOICES },
  reporter: { priority: 3, voices: STAFF_VOICES },
  clerk: { priority: 2, voices: STAFF_VOICES },
  teammate: { priority: 1, voices: COACH_VOICES },
  player: { priority: 0, voices: PLAYER_VOICES },
};

/** Returns voices for `speaker` that differ, in both languages, from the other speaker's. */
export function getSpeakerVoices(
  speaker: Speaker,
  dialogueSpeakers: readonly Speaker[],
): VoicePair {
  const { priority, voices } = SPEAKER_ROLES[speaker];
  const hasHighestPriority = dialogueSpeakers.every(
    (otherSpeaker) => SPEAKER_ROLES[otherSpeaker].priority <= priority,
  );
  return hasHighestPriority ? voices : PLAYER_VOICES;
}
