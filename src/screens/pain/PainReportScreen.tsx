import type { StaticScreenProps } from '@react-navigation/native';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import House from 'lucide-react-native/icons/house';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../components/ActionButton';
import { ButtonRow } from '../../components/ButtonRow';
import { IconButton } from '../../components/IconButton';
import { MenuGroup } from '../../components/MenuGroup';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ThemedText } from '../../components/ThemedText';
import { LANGUAGES } from '../../domain/language';
import { useHomeAction } from '../../hooks/useHomeAction';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useRuntime } from '../../hooks/useRuntime';
import { PainHeader } from './components/PainHeader';
import { ReportSentence } from './components/ReportSentence';
import { UrgentWarning } from './components/UrgentWarning';
import { usePainReport } from './usePainReport';

export function PainReportScreen({
  route,
}: StaticScreenProps<{ complaintId: string; answerIds: string[] }>): ReactElement {
  const { complaintId, answerIds } = route.params;
  const { t } = useTranslation();
  const { warning } = useRuntime().catalog.pain;
  const homeAction = useHomeAction();
  const { sentences, playingLanguage, playReport, stopReport } = usePainReport(
    complaintId,
    answerIds,
  );
  useKeepAwake();

  return (
    <ScreenLayout
      header={
        <PainHeader title={t('pain.reportTitle')}>
          <IconButton icon={House} {...homeAction} />
        </PainHeader>
      }
      footer={
        <ScreenFooter className="border-t border-outline">
          <ButtonRow>
            {LANGUAGES.map((language) => {
              const isPlaying = language === playingLanguage;
              return (
                <ActionButton
                  key={language}
                  isInRow
                  variant={language === 'en' ? 'primary' : 'secondary'}
                  icon={isPlaying ? CircleStop : Volume2}
                  label={t(isPlaying ? 'pain.stop' : `pain.playIn.${language}`)}
                  onPress={isPlaying ? stopReport : () => playReport(language)}
                />
              );
            })}
          </ButtonRow>
        </ScreenFooter>
      }
    >
      {sentences.includes(warning) && <UrgentWarning />}
      <MenuGroup>
        {sentences
          .filter((sentence) => sentence !== warning)
          .map((sentence) => (
            <ReportSentence key={sentence.id} sentence={sentence} />
          ))}
      </MenuGroup>
      <ThemedText variant="detail" color="foregroundMuted" className="mt-auto pt-4 text-center">
        {t('pain.disclaimer')}
      </ThemedText>
    </ScreenLayout>
  );
}
