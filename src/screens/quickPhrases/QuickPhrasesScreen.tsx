import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuGroup } from '../../components/MenuGroup';
import { MenuItem } from '../../components/MenuItem';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScreenTitle } from '../../components/ScreenTitle';
import { getLocalized } from '../../domain/language';
import { useLanguages } from '../../hooks/useLanguages';
import { useRuntime } from '../../hooks/useRuntime';
import { EssentialPhrases } from './components/EssentialPhrases';
import { PainButton } from './components/PainButton';
import { getSituationIcon } from './situationIcons';

export function QuickPhrasesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { situations } = useRuntime().catalog;
  const { base } = useLanguages();

  return (
    <ScreenLayout header={<ScreenHeader />} footer={<EssentialPhrases />} contentClassName="gap-3">
      <ScreenTitle title={t('quickPhrases.title')} />
      <PainButton />
      <MenuGroup>
        {situations.map((situation) => (
          <MenuItem
            key={situation.id}
            icon={getSituationIcon(situation.id)}
            title={getLocalized(situation, 'title', base)}
            onPress={() => navigation.navigate('Situation', { situationId: situation.id })}
          />
        ))}
      </MenuGroup>
    </ScreenLayout>
  );
}
