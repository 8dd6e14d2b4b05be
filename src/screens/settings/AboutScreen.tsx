import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { version } from '../../../package.json';
import { AppLogo } from '../../components/art/AppLogo';
import { MenuGroup } from '../../components/MenuGroup';
import { MenuItem } from '../../components/MenuItem';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScreenTitle } from '../../components/ScreenTitle';
import { ThemedText } from '../../components/ThemedText';

const CREDIT_IDS = ['spanishVoice', 'englishVoices', 'fonts'] as const;

function TextSection({ title, paragraphs }: { title: string; paragraphs: string[] }): ReactElement {
  return (
    <MenuGroup title={title}>
      <View className="gap-3 pt-1">
        {paragraphs.map((paragraph) => (
          <ThemedText key={paragraph}>{paragraph}</ThemedText>
        ))}
      </View>
    </MenuGroup>
  );
}

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenLayout header={<ScreenHeader />} contentClassName="gap-7">
      <View className="flex-row items-center gap-4">
        <AppLogo size={64} />
        <ScreenTitle
          title="Doble Play"
          subtitle={t('settings.about.version', { version })}
          className="flex-1"
        />
      </View>
      <TextSection
        title={t('settings.about.privacy.title')}
        paragraphs={[t('settings.about.privacy.collection'), t('settings.about.privacy.backups')]}
      />
      <TextSection
        title={t('settings.about.content.title')}
        paragraphs={[t('settings.about.content.authorship'), t('settings.about.content.voices')]}
      />
      <MenuGroup title={t('settings.about.credits.title')}>
        {CREDIT_IDS.map((id) => (
          <MenuItem
            key={id}
            title={t(`settings.about.credits.${id}.title`)}
            subtitle={t(`settings.about.credits.${id}.credit`)}
          />
        ))}
      </MenuGroup>
    </ScreenLayout>
  );
}
