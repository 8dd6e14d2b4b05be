import type { Announcement, AudioFile, BilingualAudio, Item } from './content';
import { type Direction, getLanguagePair, type Language } from './language';
import { AUDIO_RATES, type AudioRate } from './preferences';

export const DRIVING_ROUNDS = [1, 2, 3, 4] as const;
export type DrivingRound = (typeof DRIVING_ROUNDS)[number];
export const LAST_DRIVING_ROUND: DrivingRound = 4;

const ITEM_GAP_MS = 1000;
const ROUND_3_PAUSE_MS = 4000;
const ROUND_4_PAUSE_MS = 6000;

export type DrivingStep =
  { type: 'clip'; language: Language } | { type: 'pause'; durationMs: number };

/** An announcement, or one item in one round. It is the unit that Skip moves over. */
export interface DrivingSegment {
  round: DrivingRound;
  /** Null for an announcement. */
  item: Item | null;
  /** The number of items before this segment in its round. */
  itemIndex: number;
  audio: BilingualAudio;
  steps: DrivingStep[];
}

export interface SilenceClip {
  file: AudioFile;
  durationMs: number;
}

/** The silence after every segment. */
export const GAP_STEP: DrivingStep = { type: 'pause', durationMs: ITEM_GAP_MS };

export function planItemSteps(round: DrivingRound, direction: Direction): DrivingStep[] {
  const languages = getLanguagePair(direction);
  const base: DrivingStep = { type: 'clip', language: languages.base };
  const target: DrivingStep = { type: 'clip', language: languages.target };
  switch (round) {
    case 1:
      return [base, target];
    case 2:
      return [target, target];
    case 3:
      return [base, { type: 'pause', durationMs: ROUND_3_PAUSE_MS }, target];
    case 4:
      return [base, { type: 'pause', durationMs: ROUND_4_PAUSE_MS }, target, target];
  }
}

/** Returns the four announced rounds over `items`, followed by the closing line. */
export function planLesson(
  items: readonly Item[],
  direction: Direction,
  getAnnouncement: (announcementId: string) => Announcement,
): DrivingSegment[] {
  const announcementSteps: DrivingStep[] = [
    { type: 'clip', language: getLanguagePair(direction).base },
  ];

  function planRound(round: DrivingRound): DrivingSegment[] {
    const audio = getAnnouncement(`driving_round_${round}`);
    const steps = planItemSteps(round, direction);
    return [
      { round, item: null, itemIndex: 0, audio, steps: announcementSteps },
      ...items.map((item, itemIndex) => ({ round, item, itemIndex, audio: item, steps })),
    ];
  }

  const closingSegment: DrivingSegment = {
    round: LAST_DRIVING_ROUND,
    item: null,
    itemIndex: items.length,
    audio: getAnnouncement('driving_lesson_complete'),
    steps: announcementSteps,
  };
  return [...DRIVING_ROUNDS.flatMap(planRound), closingSegment];
}

/** The player's rate also scales silence, so the file's duration is `pauseMs` times `rate`. */
function getSilenceClip(pauseMs: number, rate: AudioRate): SilenceClip {
  const durationMs = pauseMs * rate;
  return { file: `silence/silence_${durationMs}.mp3`, durationMs };
}

export function getStepFile(step: DrivingStep, audio: BilingualAudio, rate: AudioRate): AudioFile {
  if (step.type === 'pause') {
    return getSilenceClip(step.durationMs, rate).file;
  }
  return step.language === 'en' ? audio.audioEn : audio.audioEs;
}

/** Returns every silence file that a drive can use. */
export function listSilenceClips(): SilenceClip[] {
  return [ITEM_GAP_MS, ROUND_3_PAUSE_MS, ROUND_4_PAUSE_MS].flatMap((pauseMs) =>
    AUDIO_RATES.map((rate) => getSilenceClip(pauseMs, rate)),
  );
}
