import { useCallback, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import type { PainSentence } from '../../domain/content';
import { getLocalized, type Language, LANGUAGES } from '../../domain/language';
import { listReportSentenceIds } from '../../domain/painReport';
import { useRuntime } from '../../hooks/useRuntime';

interface PainReport {
  sentences: PainSentence[];
  playingLanguage: Language | undefined;
  playReport(language: Language): void;
  stopReport(): void;
}

/** Speaks the report in English on mount: in either direction, the listener is the club's staff. */
export function usePainReport(complaintId: string, answerIds: readonly string[]): PainReport {
  const { catalog, clipPlayer } = useRuntime();
  const sentences = useMemo(
    () => listReportSentenceIds(catalog.pain, complaintId, answerIds).map(catalog.getPainSentence),
    [catalog, complaintId, answerIds],
  );
  const listFiles = useCallback(
    (language: Language) => sentences.map((sentence) => getLocalized(sentence, 'audio', language)),
    [sentences],
  );
  const playingLanguage = useStore(clipPlayer.state, ({ activeClip }) =>
    LANGUAGES.find((language) => listFiles(language).some((file) => file === activeClip?.file)),
  );

  useEffect(() => clipPlayer.playSequence(listFiles('en')), [clipPlayer, listFiles]);

  return {
    sentences,
    playingLanguage,
    playReport: (language) => clipPlayer.playSequence(listFiles(language)),
    stopReport: clipPlayer.stopClip,
  };
}
