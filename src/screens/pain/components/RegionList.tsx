import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MenuGroup } from '../../../components/MenuGroup';
import { MenuItem } from '../../../components/MenuItem';
import { SelectionIndicator } from '../../../components/SelectionIndicator';
import type { BodyRegion } from '../../../domain/content';
import { getLocalized } from '../../../domain/language';
import { useLanguages } from '../../../hooks/useLanguages';
import { useRuntime } from '../../../hooks/useRuntime';

interface RegionListProps {
  selectedRegionId: string | null;
  onSelect(region: BodyRegion): void;
}

export function RegionList({ selectedRegionId, onSelect }: RegionListProps): ReactElement {
  const { t } = useTranslation();
  const { regionGroups } = useRuntime().catalog.pain;
  const { base, target } = useLanguages();
  return (
    <View role="radiogroup" aria-label={t('pain.title')} className="gap-5 pt-2">
      {regionGroups.map((group) => (
        <MenuGroup key={group.titleEn} title={getLocalized(group, 'title', base)}>
          {group.regions.map((region) => (
            <MenuItem
              key={region.id}
              role="radio"
              aria-checked={region.id === selectedRegionId}
              title={getLocalized(region, 'name', base)}
              subtitle={getLocalized(region, 'name', target)}
              trailing={<SelectionIndicator isSelected={region.id === selectedRegionId} />}
              onPress={() => onSelect(region)}
            />
          ))}
        </MenuGroup>
      ))}
    </View>
  );
}
