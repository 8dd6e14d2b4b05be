const LEADING_ARTICLE = /^(?:el|la|los|las|un|una|unos|unas|the|a|an|to) /;

/**
 * Returns the form in which text is compared: lower case, without accents or punctuation, and with
 * single spaces. It is never displayed or spoken, since it merges words such as "año" and "ano".
 */
export function normalizeText(text: string): string {
  return (
    text
      // Keyboards offer these for an apostrophe. NFKD would turn the acute accent into a space.
      .replace(/[´ʼ]/g, '')
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\p{Pd}/,\s]/gu, ' ')
      .replace(/[^\p{L}\p{N} ]/gu, '')
      .replace(/ +/g, ' ')
      .trim()
  );
}

/** Removes a leading article or infinitive "to" from normalized text. */
export function removeLeadingArticle(normalizedText: string): string {
  return normalizedText.replace(LEADING_ARTICLE, '');
}

export function toComparisonKey(text: string): string {
  return removeLeadingArticle(normalizeText(text));
}
