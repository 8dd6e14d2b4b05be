import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../../components/ActionButton';
import { ItemRow } from '../../../components/ItemRow';
import { MenuGroup } from '../../../components/MenuGroup';
import type { Item } from '../../../domain/content';

/** A 45-minute drive has 90 items, which are too many to render with the result. */
const INITIAL_ROW_COUNT = 10;

export function HeardItems({ items }: { items: readonly Item[] }): ReactElement {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <>
      <MenuGroup title={t('driving.result.heardItems')}>
        {items.slice(0, rowCount).map((item) => (
          <ItemRow key={item.id} item={item} />
        ))}
      </MenuGroup>
      {rowCount < items.length && (
        <ActionButton
          variant="secondary"
          label={t('driving.result.showAll', { total: items.length })}
          onPress={() => setRowCount(items.length)}
        />
      )}
    </>
  );
}
