import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { BasePressable } from '../../../components/BasePressable';
import { ContentCard } from '../../../components/ContentCard';
import { MenuGroup } from '../../../components/MenuGroup';
import { SelectionIndicator } from '../../../components/SelectionIndicator';
import { ThemedText } from '../../../components/ThemedText';

/** What to bring to an errand. The checked state lasts while the lesson is open. */
export function Checklist({ entries }: { entries: readonly string[] }): ReactElement {
  const { t } = useTranslation();
  const [checkedEntries, setCheckedEntries] = useState<readonly string[]>([]);

  function toggleEntry(entry: string): void {
    setCheckedEntries((previous) =>
      previous.includes(entry) ? previous.filter((other) => other !== entry) : [...previous, entry],
    );
  }

  return (
    <ContentCard className="gap-1 px-4 pb-1 pt-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <ThemedText variant="heading" role="heading">
          {t('americanLife.checklist')}
        </ThemedText>
        <Badge
          tone={checkedEntries.length === entries.length ? 'primary' : 'neutral'}
          label={t('americanLife.checklistCount', {
            checked: checkedEntries.length,
            total: entries.length,
          })}
        />
      </View>
      <MenuGroup>
        {entries.map((entry) => {
          const isChecked = checkedEntries.includes(entry);
          return (
            <BasePressable
              key={entry}
              role="checkbox"
              aria-checked={isChecked}
              onPress={() => toggleEntry(entry)}
              className="min-h-12 flex-row items-center gap-3 py-3"
            >
              <SelectionIndicator isSelected={isChecked} />
              <ThemedText color={isChecked ? 'foregroundMuted' : 'foreground'} className="flex-1">
                {entry}
              </ThemedText>
            </BasePressable>
          );
        })}
      </MenuGroup>
    </ContentCard>
  );
}
