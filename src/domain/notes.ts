export const MAX_NOTE_LENGTH = 280;

/** Counts code points after NFC normalization, so that `é` is 1 however it was typed. */
export function countNoteCharacters(note: string): number {
  return [...note.normalize('NFC')].length;
}
