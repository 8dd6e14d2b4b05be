import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { XP_AWARDS } from '../domain/xp';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { ActionButton } from './ActionButton';
import { Badge } from './Badge';
import { EmphasizedText } from './EmphasizedText';
import { EntranceView } from './EntranceView';
import { ScreenFooter } from './ScreenFooter';
import { ThemedText } from './ThemedText';

/** Leaves the question in view when large text makes the feedback long. */
const PANEL_STYLE = { maxHeight: '55%' } as const;

interface FeedbackPanelProps {
  isCorrect: boolean;
  lines: readonly string[];
  onContinue(): void;
}

export function FeedbackPanel({ isCorrect, lines, onContinue }: FeedbackPanelProps): ReactElement {
  const { t } = useTranslation();
  const title = t(isCorrect ? 'quiz.correctTitle' : 'quiz.wrongTitle');
  useAnnouncement([title, ...lines].join('. ').replaceAll('*', ''));

  return (
    <EntranceView style={PANEL_STYLE}>
      <ScreenFooter
        className={`shrink rounded-t-sheet ${isCorrect ? 'bg-primary-container' : 'bg-error-container'}`}
      >
        <ScrollView contentContainerClassName="gap-1 pt-2">
          <View className="flex-row flex-wrap items-center justify-between">
            <ThemedText variant="heading" color={isCorrect ? 'primary' : 'error'}>
              {title}
            </ThemedText>
            {isCorrect && (
              <Badge tone="reward" label={`+${t('common.xp', { xp: XP_AWARDS.correctAnswer })}`} />
            )}
          </View>
          {lines.map((line) => (
            <EmphasizedText key={line} text={line} />
          ))}
        </ScrollView>
        <ActionButton
          variant={isCorrect ? 'primary' : 'inverse'}
          label={t('common.continue')}
          onPress={onContinue}
        />
      </ScreenFooter>
    </EntranceView>
  );
}
