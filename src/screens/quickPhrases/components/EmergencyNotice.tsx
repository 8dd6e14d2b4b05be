import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ThemedIcon } from '../../../components/ThemedIcon';
import { ThemedText } from '../../../components/ThemedText';

export function EmergencyNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-1 rounded-card bg-error-container p-4">
      <View className="flex-row items-center gap-2">
        <ThemedIcon icon={Phone} color="error" />
        <ThemedText variant="heading" color="error" role="heading" className="flex-1">
          {t('quickPhrases.emergency.title')}
        </ThemedText>
      </View>
      <ThemedText variant="detail">{t('quickPhrases.emergency.message')}</ThemedText>
    </View>
  );
}
