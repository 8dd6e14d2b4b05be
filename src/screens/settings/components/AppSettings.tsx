import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuGroup } from '../../../components/MenuGroup';
import { MenuItem } from '../../../components/MenuItem';
import { APPEARANCES } from '../../../domain/preferences';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSetting } from '../../../hooks/useSetting';
import { SegmentedItem } from './SegmentedItem';

export function AppSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { actions } = useRuntime().progress;
  const appearance = useSetting('appearance');

  return (
    <MenuGroup title={t('settings.groups.app')}>
      <SegmentedItem
        label={t('settings.appearance.title')}
        subtitle={t('settings.appearance.subtitle')}
        options={APPEARANCES}
        value={appearance}
        getOptionLabel={(option) => t(`settings.appearance.${option}`)}
        onChange={(option) => actions.updateSettings({ appearance: option })}
      />
      <MenuItem
        title={t('settings.about.title')}
        subtitle={t('settings.about.subtitle')}
        onPress={() => navigation.navigate('About')}
      />
    </MenuGroup>
  );
}
