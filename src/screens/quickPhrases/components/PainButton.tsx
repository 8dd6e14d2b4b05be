import { useNavigation } from '@react-navigation/native';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroButton } from '../../../components/HeroButton';
import { ThemedIcon } from '../../../components/ThemedIcon';

export function PainButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeroButton
      title={t('pain.title')}
      subtitle={t('quickPhrases.painSubtitle')}
      icon={<ThemedIcon icon={PersonStanding} color="primary" size={28} />}
      onPress={() => navigation.navigate('Pain')}
    />
  );
}
