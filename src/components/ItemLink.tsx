import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '../domain/content';
import type { Language } from '../domain/language';
import { BasePressable } from './BasePressable';

interface ItemLinkProps {
  item: Item;
  /** Defaults to the target language. */
  largeLanguage?: Language;
  /** The item's text. It must contain no control. */
  children: ReactNode;
}

/** The part of an item's row that opens the full-screen view. */
export function ItemLink({ item, largeLanguage, children }: ItemLinkProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <BasePressable
      accessibilityHint={t('common.item.openHint')}
      onPress={() => navigation.navigate('ItemView', { itemId: item.id, largeLanguage })}
      className="min-h-12 flex-1 justify-center gap-0.5"
    >
      {children}
    </BasePressable>
  );
}
