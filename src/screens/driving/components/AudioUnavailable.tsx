import { useNavigation } from '@react-navigation/native';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../../components/ActionButton';
import { ButtonRow } from '../../../components/ButtonRow';
import { EmptyState } from '../../../components/EmptyState';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useHomeAction } from '../../../hooks/useHomeAction';

export function AudioUnavailable(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const homeAction = useHomeAction();
  const title = t('driving.unavailable.title');
  useAnnouncement(title);

  return (
    <ScreenLayout
      footer={
        <ScreenFooter>
          <ButtonRow>
            <ActionButton isInRow variant="secondary" {...homeAction} />
            <ActionButton
              isInRow
              label={t('driving.unavailable.retry')}
              onPress={navigation.goBack}
            />
          </ButtonRow>
        </ScreenFooter>
      }
    >
      <EmptyState icon={VolumeOff} title={title} message={t('driving.unavailable.message')} />
    </ScreenLayout>
  );
}
