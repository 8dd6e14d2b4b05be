import { useNavigation } from '@react-navigation/native';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SpringPressable } from '../../../components/SpringPressable';
import { ThemedIcon } from '../../../components/ThemedIcon';
import { ThemedText } from '../../../components/ThemedText';
import { SHADOWS } from '../../../theme/tokens';

export function PainButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SpringPressable
      onPress={() => navigation.navigate('Pain')}
      className="flex-row items-center gap-3 rounded-card bg-primary p-5"
      style={SHADOWS.primary}
    >
      <View className="flex-1 gap-0.5">
        <ThemedText variant="heading" color="onPrimary">
          {t('quickPhrases.painTitle')}
        </ThemedText>
        <ThemedText variant="detail" color="onPrimary">
          {t('quickPhrases.painSubtitle')}
        </ThemedText>
      </View>
      <View className="h-11 w-11 items-center justify-center rounded-full bg-on-primary">
        <ThemedIcon icon={PersonStanding} color="primary" size={28} />
      </View>
    </SpringPressable>
  );
}
