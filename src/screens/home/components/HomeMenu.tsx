import { useNavigation } from '@react-navigation/native';
import CarFront from 'lucide-react-native/icons/car-front';
import Ear from 'lucide-react-native/icons/ear';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Landmark from 'lucide-react-native/icons/landmark';
import LayoutList from 'lucide-react-native/icons/layout-list';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuGroup } from '../../../components/MenuGroup';
import { MenuItem } from '../../../components/MenuItem';
import { getLocalized } from '../../../domain/language';
import { useLanguages } from '../../../hooks/useLanguages';
import { useMasteredCount } from '../../../hooks/useMasteredCount';
import { useNextTopic } from '../../../hooks/useNextTopic';
import { useProgress } from '../../../hooks/useProgress';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSetting } from '../../../hooks/useSetting';

function CategoriesMenuItem(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const total = useRuntime().catalog.items.length;
  const mastered = useMasteredCount();
  return (
    <MenuItem
      icon={LayoutList}
      title={t('home.categories.title')}
      subtitle={t('browse.mastered', { mastered, total })}
      onPress={() => navigation.navigate('Tabs', { screen: 'Categories' })}
    />
  );
}

export function HomeMenu(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { base } = useLanguages();
  const gameBests = useProgress((state) => state.results.gameBests);
  const hasAmericanLife = useSetting('showAmericanLife') || base === 'es';
  const nextTopic = useNextTopic();

  return (
    <MenuGroup>
      <MenuItem
        icon={CarFront}
        title={t('home.driving.title')}
        subtitle={t('home.driving.subtitle')}
        onPress={() => navigation.navigate('DrivingSetup', {})}
      />
      <MenuItem
        icon={MessagesSquare}
        title={t('home.quickPhrases.title')}
        subtitle={t('home.quickPhrases.subtitle')}
        onPress={() => navigation.navigate('QuickPhrases')}
      />
      {hasAmericanLife && (
        <MenuItem
          icon={Landmark}
          title={t('home.americanLife.title')}
          subtitle={
            nextTopic
              ? t('home.americanLife.next', { topic: getLocalized(nextTopic, 'title', base) })
              : t('home.americanLife.finished')
          }
          onPress={() => navigation.navigate('AmericanLife')}
        />
      )}
      <MenuItem
        icon={Ear}
        title={t('home.listening.title')}
        subtitle={t('home.listening.subtitle')}
        onPress={() => navigation.navigate('Listening', { source: { type: 'review' } })}
      />
      <MenuItem
        icon={Gamepad2}
        title={t('home.games.title')}
        subtitle={
          gameBests.derby === undefined
            ? t('home.games.subtitle')
            : t('home.games.derbyBest', { count: gameBests.derby })
        }
        onPress={() => navigation.navigate('Tabs', { screen: 'Games' })}
      />
      <CategoriesMenuItem />
    </MenuGroup>
  );
}
