import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuGroup } from '../../../components/MenuGroup';
import { MenuItem } from '../../../components/MenuItem';
import { ResetDialog } from '../../../components/ResetDialog';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSetting } from '../../../hooks/useSetting';
import { SwitchItem } from './SwitchItem';

export function DataSettings(): ReactElement {
  const { t } = useTranslation();
  const { actions } = useRuntime().progress;
  const crashReportsOn = useSetting('crashReportsOn');
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  return (
    <>
      <MenuGroup title={t('settings.groups.data')}>
        <SwitchItem
          title={t('settings.crashReports.title')}
          subtitle={t('settings.crashReports.subtitle')}
          isOn={crashReportsOn}
          onChange={(isOn) => actions.updateSettings({ crashReportsOn: isOn })}
        />
        <MenuItem
          title={t('settings.reset.title')}
          titleColor="error"
          subtitle={t('settings.reset.subtitle')}
          onPress={() => setIsConfirmingReset(true)}
        />
      </MenuGroup>
      {isConfirmingReset && <ResetDialog onClose={() => setIsConfirmingReset(false)} />}
    </>
  );
}
