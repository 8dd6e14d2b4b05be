import { useNavigation } from '@react-navigation/native';

import type { AudioRate, DrivingLengthMinutes } from '../../domain/preferences';
import type { StudySource } from '../../domain/studySource';
import { useRuntime } from '../../hooks/useRuntime';
import { useSetting } from '../../hooks/useSetting';
import { useSourceName } from '../../hooks/useSourceName';
import { selectDrivingSource } from './selectDrivingSource';
import { useDrivingSource } from './useDrivingSource';
import { useLockScreenFormatter } from './useLockScreenFormatter';

export interface DrivingSetup {
  source: StudySource;
  sourceName: string;
  rate: AudioRate;
  lengthMinutes: DrivingLengthMinutes;
  setCategoryId(categoryId: string): void;
  setRate(rate: AudioRate): void;
  setLengthMinutes(lengthMinutes: DrivingLengthMinutes): void;
  startDrive(): void;
}

export function useDrivingSetup(initialSource?: StudySource): DrivingSetup {
  const navigation = useNavigation();
  const { catalog, progress, drivingRunner } = useRuntime();
  const { source, setCategoryId } = useDrivingSource(initialSource);
  const sourceName = useSourceName(source);
  const rate = useSetting('drivingRate');
  const lengthMinutes = useSetting('drivingLengthMinutes');
  const formatLockScreenText = useLockScreenFormatter(sourceName);
  const { updateSettings } = progress.actions;

  return {
    source,
    sourceName,
    rate,
    lengthMinutes,
    setCategoryId,
    setRate: (drivingRate) => updateSettings({ drivingRate }),
    setLengthMinutes: (drivingLengthMinutes) => updateSettings({ drivingLengthMinutes }),
    startDrive() {
      drivingRunner.start({
        source: selectDrivingSource(source, progress.state.getState(), catalog),
        rate,
        lengthMinutes,
        formatLockScreenText,
      });
      navigation.navigate('Driving');
    },
  };
}
