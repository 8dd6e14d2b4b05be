import { usePreventRemove } from '@react-navigation/native';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';

import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenLayout } from '../../../components/ScreenLayout';
import type { Item } from '../../../domain/content';
import { useKeepAwake } from '../../../hooks/useKeepAwake';
import { useRuntime } from '../../../hooks/useRuntime';
import type { DrivingPosition } from '../../../playback/drivingState';
import { ThemeProvider } from '../../../theme/ThemeProvider';
import { DriveButton } from './DriveButton';
import { PauseButton } from './PauseButton';
import { RoundIndicator } from './RoundIndicator';

interface ActiveDriveProps {
  isPaused: boolean;
  position: DrivingPosition;
  failedItem: Item | null;
}

/** Dark in both schemes, so that it does not glare at night. */
export function ActiveDrive({ isPaused, position, failedItem }: ActiveDriveProps): ReactElement {
  const { t } = useTranslation();
  const { skip, stop } = useRuntime().drivingRunner;
  useKeepAwake();
  // Android's Back and the iOS swipe end the drive and stay on this screen for its result.
  usePreventRemove(true, stop);

  return (
    <ThemeProvider scheme="dark" className="flex-1">
      <StatusBar barStyle="light-content" />
      <ScreenLayout
        isScrollable={false}
        contentClassName="px-gutter"
        footer={
          <ScreenFooter>
            <View className="flex-row gap-3">
              {isPaused && <DriveButton icon={Square} label={t('driving.end')} onPress={stop} />}
              <DriveButton icon={SkipForward} label={t('driving.skip')} onPress={skip} />
            </View>
          </ScreenFooter>
        }
      >
        <RoundIndicator position={position} failedItem={failedItem} />
        <View className="flex-1 items-center justify-center pb-1 pt-4">
          <PauseButton />
        </View>
      </ScreenLayout>
    </ThemeProvider>
  );
}
