import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '../../../components/ActionButton';
import { ThemedText } from '../../../components/ThemedText';

export function PausePanel({ onResume }: { onResume(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="grow gap-4 py-4">
      <View className="grow justify-center gap-1">
        <ThemedText variant="display" role="heading" className="text-center">
          {t('games.pause.title')}
        </ThemedText>
        <ThemedText color="foregroundMuted" className="text-center">
          {t('games.pause.message')}
        </ThemedText>
      </View>
      <ActionButton icon={Play} label={t('games.pause.resume')} onPress={onResume} />
    </View>
  );
}
