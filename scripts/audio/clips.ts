import type { Catalog } from '../../src/data/catalog';
import type { AudioFile, Dialogue, EpisodeNode, Utterance } from '../../src/domain/content';
import { listSilenceClips } from '../../src/domain/drivingPlanner';
import { listPainSentences } from '../../src/domain/painReport';
import {
  ANNOUNCEMENT_VOICES,
  COACH_VOICES,
  getSpeakerVoices,
  ITEM_VOICES,
  PLAYER_VOICES,
} from './casting';
import { type Segment, splitIntoSegments } from './intonation';
import { applyPronunciations } from './pronunciation';
import { MATEO, type Voice, type VoicePair } from './voices';

export interface SpeechClip {
  kind: 'speech';
  file: AudioFile;
  voice: Voice;
  /** The synthesizer's input, with the pronunciation dictionary applied. */
  segments: Segment[];
}

export interface SilenceClip {
  kind: 'silence';
  file: AudioFile;
  durationMs: number;
}

export type Clip = SpeechClip | SilenceClip;

function createSpeechClip(file: AudioFile, text: string, voice: Voice): SpeechClip {
  const segments = splitIntoSegments(text, voice.language).map((segment) => ({
    ...segment,
    text: applyPronunciations(segment.text, voice.language),
  }));
  return { kind: 'speech', file, voice, segments };
}

function listUtteranceClips(utterances: readonly Utterance[], voices: VoicePair): Clip[] {
  return utterances.flatMap(({ en, es, audioEn, audioEs }) => [
    createSpeechClip(audioEn, en, voices.en),
    createSpeechClip(audioEs, es, voices.es),
  ]);
}

function listDialogueClips({ lines }: Dialogue): Clip[] {
  const speakers = lines.map((line) => line.speaker);
  return lines.flatMap((line) =>
    listUtteranceClips([line], getSpeakerVoices(line.speaker, speakers)),
  );
}

function listEpisodeNodeClips(node: EpisodeNode): Clip[] {
  const coachLine = { ...node, en: node.coachEn, es: node.coachEs };
  const recordedReplies = node.replies.flatMap(({ textEn, textEs, audioEn, audioEs }) =>
    audioEn && audioEs ? [{ en: textEn, es: textEs, audioEn, audioEs }] : [],
  );
  return [
    ...listUtteranceClips([coachLine], COACH_VOICES),
    ...listUtteranceClips(recordedReplies, PLAYER_VOICES),
  ];
}

/** Returns every clip that belongs in `assets/audio/`. */
export function listClips(catalog: Catalog): Clip[] {
  const episodeNodes = catalog.episodes.flatMap((episode) => episode.nodes);
  const lifeSections = catalog.lifeTopics.flatMap((topic) => topic.sections);
  return [
    ...listUtteranceClips(catalog.items, ITEM_VOICES),
    ...listUtteranceClips(catalog.announcements, ANNOUNCEMENT_VOICES),
    ...listUtteranceClips(listPainSentences(catalog.pain), ITEM_VOICES),
    ...catalog.dialogues.flatMap(listDialogueClips),
    ...episodeNodes.flatMap(listEpisodeNodeClips),
    ...lifeSections.map((section) => createSpeechClip(section.audioEs, section.bodyEs, MATEO)),
    ...listSilenceClips().map((silence): Clip => ({ kind: 'silence', ...silence })),
  ];
}
