/** The shapes of the bundled JSON files. The catalog adds `categoryId` and the audio files. */

export type Dialect = 'DR' | 'MX' | 'neutral';
export type ItemKind = 'word' | 'phrase';
export type Speaker = 'coach' | 'player' | 'teammate' | 'trainer' | 'umpire' | 'reporter' | 'clerk';

/** `items/<category_id>.json` holds an array of these. The id starts with `<category_id>_`. */
export interface ItemSource {
  id: string;
  en: string;
  es: string;
  dialect: Dialect;
  kind: ItemKind;
  alternativesEn?: string[];
  alternativesEs?: string[];
  /** Shown to English speakers. `*asterisks*` mark the words to print in bold. */
  usageNoteEn?: string;
  /** Shown to Spanish speakers. */
  usageNoteEs?: string;
}

/** `dialogues/<category_id>.json` holds an array of these. The id starts with `dialogue_`. */
export interface DialogueSource {
  id: string;
  titleEn: string;
  titleEs: string;
  settingEn: string;
  settingEs: string;
  /** Exactly two different speakers. */
  lines: { speaker: Speaker; en: string; es: string }[];
}

/** `episodes/<id>.json`. The id starts with `episode_`. */
export interface EpisodeSource {
  id: string;
  order: number;
  titleEn: string;
  titleEs: string;
  settingEn: string;
  settingEs: string;
  /** Shown on the finish screen. */
  epilogueEn: string;
  epilogueEs: string;
  /** The first node starts the episode. */
  nodes: {
    id: string;
    /** An unspoken stage direction before the coach's line. */
    sceneEn?: string;
    sceneEs?: string;
    coachEn: string;
    coachEs: string;
    replies: {
      textEn: string;
      textEs: string;
      correct: boolean;
      /** Null on a wrong reply, and on a correct reply that ends the episode. */
      nextNodeId: string | null;
      correctionEn?: string;
      correctionEs?: string;
    }[];
  }[];
}

/** `lifeTopics/<id>.json`. The id starts with `life_`. */
export interface LifeTopicSource {
  id: string;
  order: number;
  titleEn: string;
  titleEs: string;
  summaryEn: string;
  summaryEs: string;
  sections: { id: string; titleEn: string; titleEs: string; bodyEn: string; bodyEs: string }[];
  /** What to bring, where the topic has an errand. */
  checklist?: { en: string; es: string }[];
  phraseItemIds: string[];
  questions: {
    promptEn: string;
    promptEs: string;
    options: { en: string; es: string }[];
    correctIndex: number;
    explanationEn: string;
    explanationEs: string;
  }[];
}

/** `situations.json` holds an array of these. The id starts with `situation_`. */
export interface SituationSource {
  id: string;
  titleEn: string;
  titleEs: string;
  summaryEn: string;
  summaryEs: string;
  /** 8 to 12 items in the order of the conversation, between two speakers. */
  lines: { itemId: string; speaker: Speaker }[];
}

/** `announcements.json` holds an array of these: the lines that Driving Mode speaks. */
export interface AnnouncementSource {
  id: string;
  en: string;
  es: string;
}

/** One whole sentence of a pain report. The id starts with `pain_`. */
export interface PainSentenceSource {
  id: string;
  en: string;
  es: string;
}

/** A sentence, with the short label of the control that selects it. */
export interface PainOptionSource extends PainSentenceSource {
  labelEn: string;
  labelEs: string;
}

export interface BodyRegionSource {
  /** Left and right are the player's own. */
  id: string;
  nameEn: string;
  nameEs: string;
  /** The warning precedes the region's complaints. */
  isUrgent?: boolean;
  /** With more than one, the user is asked where in the region it hurts. */
  complaints: PainOptionSource[];
}

export interface PainQuestionSource {
  id: string;
  titleEn: string;
  titleEs: string;
  allowsMultiple: boolean;
  answers: PainOptionSource[];
}

/** `pain.json`. */
export interface PainSource {
  warning: PainSentenceSource;
  /** Complaints that follow the warning and have no questions. */
  emergencies: PainOptionSource[];
  regionGroups: { titleEn: string; titleEs: string; regions: BodyRegionSource[] }[];
  questions: PainQuestionSource[];
}
