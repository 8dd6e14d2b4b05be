import { useNavigation } from '@react-navigation/native';
import CarFront from 'lucide-react-native/icons/car-front';
import Ear from 'lucide-react-native/icons/ear';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '../../../components/ActionButton';
import { ButtonRow } from '../../../components/ButtonRow';
import { ThemedText } from '../../../components/ThemedText';
import type { StudySource } from '../../../domain/studySource';

export function StudyButtons({ source }: { source: StudySource }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="gap-3 pt-2">
      <ThemedText variant="detailStrong" color="foregroundMuted" role="heading">
        {t('quickPhrases.study.title')}
      </ThemedText>
      <ActionButton
        label={t('quickPhrases.study.practice')}
        onPress={() => navigation.navigate('Training', { source })}
      />
      <ButtonRow>
        <ActionButton
          isInRow
          variant="secondary"
          icon={CarFront}
          label={t('quickPhrases.study.drive')}
          onPress={() => navigation.navigate('DrivingSetup', { source })}
        />
        <ActionButton
          isInRow
          variant="secondary"
          icon={Ear}
          label={t('quickPhrases.study.listen')}
          onPress={() => navigation.navigate('Listening', { source })}
        />
      </ButtonRow>
    </View>
  );
}
