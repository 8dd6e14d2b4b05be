import { useNavigation } from '@react-navigation/native';
import CarFront from 'lucide-react-native/icons/car-front';
import Ear from 'lucide-react-native/icons/ear';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StudySource } from '../../../domain/studySource';
import { Chip } from './Chip';

interface PracticeChipsProps {
  source: StudySource;
  disabled: boolean;
}

export function PracticeChips({ source, disabled }: PracticeChipsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap gap-2">
      <Chip
        icon={CarFront}
        label={t('home.driving.title')}
        disabled={disabled}
        onPress={() => navigation.navigate('DrivingSetup', { source })}
      />
      <Chip
        icon={Ear}
        label={t('home.listening.title')}
        disabled={disabled}
        onPress={() => navigation.navigate('Listening', { source })}
      />
    </View>
  );
}
