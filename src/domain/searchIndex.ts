import type { Item } from './content';
import { LANGUAGES } from './language';
import { listItemForms } from './questions';
import { normalizeText, removeLeadingArticle } from './text';

export interface IndexedText {
  /** The normalized words, each preceded by a space, so that `" cur"` finds the start of a word. */
  text: string;
  words: readonly string[];
}

export interface IndexedItem extends IndexedText {
  item: Item;
  /** The item's texts and alternatives in both languages, normalized, without a leading article. */
  keys: readonly string[];
}

export interface IndexedNote extends IndexedText {
  /** Keeps the emoji and punctuation that normalization removes. */
  literalText: string;
}

export type ItemIndex = readonly IndexedItem[];

/** By item id. */
export type NoteIndex = ReadonlyMap<string, IndexedNote>;

/** Removes the variation selector, which only some keyboards append to an emoji such as ⚾. */
export function toLiteralText(text: string): string {
  return text.replaceAll('\uFE0F', '').trim();
}

function createIndexedText(normalizedText: string): IndexedText {
  return { text: ` ${normalizedText}`, words: normalizedText.split(' ') };
}

export function createItemIndex(items: readonly Item[]): ItemIndex {
  return items.map((item) => {
    const forms = LANGUAGES.flatMap((language) => listItemForms(item, language)).map(normalizeText);
    return { item, keys: forms.map(removeLeadingArticle), ...createIndexedText(forms.join(' ')) };
  });
}

export function createNoteIndex(notes: Readonly<Record<string, string>>): NoteIndex {
  return new Map(
    Object.entries(notes).map(([itemId, note]) => [
      itemId,
      { literalText: toLiteralText(note), ...createIndexedText(normalizeText(note)) },
    ]),
  );
}
