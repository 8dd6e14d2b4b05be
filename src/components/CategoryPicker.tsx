import ChevronDown from 'lucide-react-native/icons/chevron-down';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getLocalized } from '../domain/language';
import { useLanguages } from '../hooks/useLanguages';
import { useRuntime } from '../hooks/useRuntime';
import { BasePressable } from './BasePressable';
import { BottomSheet } from './BottomSheet';
import { getCategoryIcon } from './categoryIcons';
import { MenuGroup } from './MenuGroup';
import { MenuItem } from './MenuItem';
import { SelectionIndicator } from './SelectionIndicator';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';

interface CategoryPickerProps {
  /** Null stands for all categories. */
  categoryId: string | null;
  onSelectCategory(categoryId: string): void;
  /** Adds the "All categories" choice. */
  onSelectAll?(): void;
}

/** A field that shows the chosen category and opens the list in a sheet. */
export function CategoryPicker({
  categoryId,
  onSelectCategory,
  onSelectAll,
}: CategoryPickerProps): ReactElement {
  const { t } = useTranslation();
  const { categories } = useRuntime().catalog;
  const { base } = useLanguages();
  const [isOpen, setIsOpen] = useState(false);

  const allChoice = { id: null, name: t('common.categoryPicker.all'), icon: LayoutGrid };
  const categoryChoices = categories.map((category) => ({
    id: category.id,
    name: getLocalized(category, 'name', base),
    icon: getCategoryIcon(category.id),
  }));
  const choices = onSelectAll ? [allChoice, ...categoryChoices] : categoryChoices;
  const selected = categoryChoices.find((choice) => choice.id === categoryId) ?? allChoice;

  function selectChoice(id: string | null): void {
    setIsOpen(false);
    if (id === null) {
      onSelectAll?.();
    } else {
      onSelectCategory(id);
    }
  }

  return (
    <>
      <BasePressable
        aria-label={`${t('common.categoryPicker.label')}: ${selected.name}`}
        onPress={() => setIsOpen(true)}
        className="min-h-14 flex-row items-center gap-3 rounded-control border border-outline bg-card-background px-4 py-2"
      >
        <ThemedIcon icon={selected.icon} />
        <ThemedText variant="label" className="flex-1">
          {selected.name}
        </ThemedText>
        <ThemedIcon icon={ChevronDown} size={20} />
      </BasePressable>
      {isOpen && (
        <BottomSheet title={t('common.categoryPicker.title')} onDismiss={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={t('common.categoryPicker.label')}>
            <MenuGroup>
              {choices.map(({ id, name, icon }) => (
                <MenuItem
                  key={name}
                  role="radio"
                  aria-checked={id === categoryId}
                  title={name}
                  icon={icon}
                  trailing={<SelectionIndicator isSelected={id === categoryId} />}
                  onPress={() => selectChoice(id)}
                />
              ))}
            </MenuGroup>
          </View>
        </BottomSheet>
      )}
    </>
  );
}
