import { useEffect, useState } from 'react';

import type { Catalog } from '../../data/catalog';
import { createItemIndex, type IndexedItem, type ItemIndex } from '../../domain/searchIndex';
import { useRuntime } from '../../hooks/useRuntime';

const BATCH_ITEM_COUNT = 150;

const indexesByCatalog = new WeakMap<Catalog, ItemIndex>();

/**
 * Returns the catalog's search index, or null until it is built. It is built once, in batches
 * between which the screen can paint and take keystrokes.
 */
export function useItemIndex(): ItemIndex | null {
  const { catalog } = useRuntime();
  const [itemIndex, setItemIndex] = useState(indexesByCatalog.get(catalog) ?? null);

  useEffect(() => {
    if (itemIndex !== null) {
      return undefined;
    }
    const entries: IndexedItem[] = [];
    let timer = setTimeout(indexNextBatch, 0);

    function indexNextBatch(): void {
      const batch = catalog.items.slice(entries.length, entries.length + BATCH_ITEM_COUNT);
      entries.push(...createItemIndex(batch));
      if (entries.length < catalog.items.length) {
        timer = setTimeout(indexNextBatch, 0);
      } else {
        indexesByCatalog.set(catalog, entries);
        setItemIndex(entries);
      }
    }

    return () => clearTimeout(timer);
  }, [catalog, itemIndex]);

  return itemIndex;
}
