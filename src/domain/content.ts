import type {
  AnnouncementSource,
  BodyRegionSource,
  DialogueSource,
  EpisodeSource,
  ItemSource,
  LifeTopicSource,
  PainOptionSource,
  PainQuestionSource,
  PainSentenceSource,
  SituationSource,
  Speaker,
} from './contentSources';
import type { Language } from './language';

/** A path below `assets/audio/`, such as `es/pitching_fastball.mp3`. */
export type AudioFile = string;

export interface BilingualAudio {
  audioEn: AudioFile;
  audioEs: AudioFile;
}

/** Text with a recording in both languages. */
export interface Utterance extends BilingualAudio {
  en: string;
  es: string;
}

export interface Category {
  id: string;
  nameEn: string;
  nameEs: string;
  order: number;
  isLifeCurriculum: boolean;
}

export interface Item extends ItemSource, BilingualAudio {
  categoryId: string;
}

export interface DialogueLine extends Utterance {
  speaker: Speaker;
}

export interface Dialogue extends DialogueSource {
  categoryId: string;
  lines: DialogueLine[];
}

type EpisodeNodeSource = EpisodeSource['nodes'][number];

/** Only correct replies have recordings. */
export type EpisodeReply = EpisodeNodeSource['replies'][number] & Partial<BilingualAudio>;

export interface EpisodeNode extends EpisodeNodeSource, BilingualAudio {
  replies: EpisodeReply[];
}

export interface Episode extends EpisodeSource {
  nodes: EpisodeNode[];
}

export type LifeSection = LifeTopicSource['sections'][number] & { audioEs: AudioFile };

export interface LifeTopic extends LifeTopicSource {
  sections: LifeSection[];
}

export type Situation = SituationSource;

export type Announcement = AnnouncementSource & BilingualAudio;

export type PainSentence = PainSentenceSource & BilingualAudio;

export type PainOption = PainOptionSource & BilingualAudio;

export interface BodyRegion extends BodyRegionSource {
  complaints: PainOption[];
}

export interface PainQuestion extends PainQuestionSource {
  answers: PainOption[];
}

export interface PainContent {
  warning: PainSentence;
  emergencies: PainOption[];
  regionGroups: { titleEn: string; titleEs: string; regions: BodyRegion[] }[];
  questions: PainQuestion[];
}

export function getClipFile(language: Language, clipId: string): AudioFile {
  return `${language}/${clipId}.mp3`;
}

export function getBilingualAudio(clipId: string): BilingualAudio {
  return { audioEn: getClipFile('en', clipId), audioEs: getClipFile('es', clipId) };
}
