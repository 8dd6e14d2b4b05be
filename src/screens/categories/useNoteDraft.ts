import { useState } from 'react';

import type { Item } from '../../domain/content';
import { countNoteCharacters } from '../../domain/notes';
import { useProgress } from '../../hooks/useProgress';
import { useRuntime } from '../../hooks/useRuntime';

interface NoteDraft {
  text: string;
  length: number;
  /** Saving would remove the stored note. */
  isDeletion: boolean;
  isConfirmingDiscard: boolean;
  changeText(text: string): void;
  saveDraft(): void;
  /** Closes the editor if the draft is unchanged, and otherwise asks first. */
  requestClose(): void;
  resumeEditing(): void;
}

export function useNoteDraft(item: Item, onClose: () => void): NoteDraft {
  const { actions } = useRuntime().progress;
  const storedNote = useProgress((state) => state.notes[item.id] ?? '');
  const [text, setText] = useState(storedNote);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  return {
    text,
    length: countNoteCharacters(text),
    isDeletion: storedNote !== '' && text.trim() === '',
    isConfirmingDiscard,
    changeText(nextText) {
      setText(nextText);
      setIsConfirmingDiscard(false);
    },
    saveDraft() {
      actions.saveNote(item, text);
      onClose();
    },
    requestClose() {
      if (text === storedNote) {
        onClose();
      } else {
        setIsConfirmingDiscard(true);
      }
    },
    resumeEditing: () => setIsConfirmingDiscard(false),
  };
}
