import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuGroup } from '../../../components/MenuGroup';
import { AUDIO_RATES } from '../../../domain/preferences';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSetting } from '../../../hooks/useSetting';
import { DirectionItem } from './DirectionItem';
import { SegmentedItem } from './SegmentedItem';
import { SwitchItem } from './SwitchItem';

export function LearningSettings(): ReactElement {
  const { t } = useTranslation();
  const { actions } = useRuntime().progress;
  const direction = useSetting('direction');
  const audioRate = useSetting('audioRate');
  const showAmericanLife = useSetting('showAmericanLife');

  return (
    <MenuGroup title={t('settings.groups.learning')}>
      <DirectionItem />
      <SegmentedItem
        label={t('settings.audioRate.title')}
        subtitle={t('settings.audioRate.subtitle')}
        options={AUDIO_RATES}
        value={audioRate}
        getOptionLabel={(rate) => `${rate}×`}
        onChange={(rate) => actions.updateSettings({ audioRate: rate })}
      />
      {direction === 'en_to_es' && (
        <SwitchItem
          title={t('settings.americanLife.title')}
          subtitle={t('settings.americanLife.subtitle')}
          isOn={showAmericanLife}
          onChange={(isOn) => actions.updateSettings({ showAmericanLife: isOn })}
        />
      )}
    </MenuGroup>
  );
}
