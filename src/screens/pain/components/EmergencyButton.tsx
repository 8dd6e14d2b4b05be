import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BasePressable } from '../../../components/BasePressable';
import { ThemedIcon } from '../../../components/ThemedIcon';
import { ThemedText } from '../../../components/ThemedText';

export function EmergencyButton({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <BasePressable
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 rounded-card bg-error-container px-3 py-1.5"
    >
      <ThemedIcon icon={Siren} color="error" size={24} />
      <View className="flex-1">
        <ThemedText variant="label" color="error">
          {t('pain.emergency.title')}
        </ThemedText>
        <ThemedText variant="detail">{t('pain.emergency.summary')}</ThemedText>
      </View>
      <ThemedIcon icon={ChevronRight} color="error" size={20} />
    </BasePressable>
  );
}
