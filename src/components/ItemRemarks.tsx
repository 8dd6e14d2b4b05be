import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Item } from '../domain/content';
import { getLocalized } from '../domain/language';
import { useLanguages } from '../hooks/useLanguages';
import { EmphasizedText } from './EmphasizedText';

interface ItemRemarksProps {
  item: Item;
  className?: string;
}

/** The item's alternatives and its usage note. Renders nothing for an item with neither. */
export function ItemRemarks({ item, className = '' }: ItemRemarksProps): ReactElement | null {
  const { t } = useTranslation();
  const { base, target } = useLanguages();
  const alternatives = getLocalized(item, 'alternatives', target);
  const remarks = [
    alternatives && t('common.item.alsoSaid', { forms: alternatives.join(' · ') }),
    getLocalized(item, 'usageNote', base),
  ].filter((remark) => remark !== undefined);

  if (remarks.length === 0) {
    return null;
  }
  return (
    <View className={`gap-1 ${className}`}>
      {remarks.map((remark) => (
        <EmphasizedText key={remark} variant="detail" color="foregroundMuted" text={remark} />
      ))}
    </View>
  );
}
