import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  /** `close` is for a session, a game or a full-screen view. Both go back. */
  exit?: 'back' | 'close';
  /** Fills the row after the exit button. */
  children?: ReactNode;
}

export function ScreenHeader({ exit = 'back', children }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="min-h-14 flex-row items-center px-2">
      <IconButton
        icon={exit === 'back' ? ArrowLeft : X}
        color={exit === 'back' ? 'foreground' : 'foregroundMuted'}
        label={t(`common.${exit}`)}
        onPress={navigation.goBack}
      />
      {children}
    </View>
  );
}
