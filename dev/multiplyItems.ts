import type { ContentSources } from '../src/data/catalog';
import { createRange } from '../src/domain/arrays';

/** Returns the content with `factor` times the items in every category. The copies have no clips. */
export function multiplyItems(content: ContentSources, factor: number): ContentSources {
  const entries = Object.entries(content.itemsByCategory).map(([categoryId, items]) => {
    const copies = createRange(factor - 1).flatMap((index) =>
      items.map((item) => ({
        ...item,
        id: `${item.id}_${index}`,
        en: `${item.en} ${index}`,
        es: `${item.es} ${index}`,
      })),
    );
    return [categoryId, [...items, ...copies]];
  });
  return { ...content, itemsByCategory: Object.fromEntries(entries) };
}
