import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScreenTitle } from '../../components/ScreenTitle';
import { AppSettings } from './components/AppSettings';
import { DataSettings } from './components/DataSettings';
import { LearningSettings } from './components/LearningSettings';
import { ReminderSettings } from './components/ReminderSettings';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenLayout header={<ScreenHeader />} contentClassName="gap-5">
      <ScreenTitle title={t('settings.title')} />
      <LearningSettings />
      <ReminderSettings />
      <AppSettings />
      <DataSettings />
    </ScreenLayout>
  );
}
