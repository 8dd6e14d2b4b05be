import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, startTransition, useOptimistic } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Language, LOCALES } from '../domain/language';
import type { ColorRole } from '../theme/tokens';
import { BasePressable } from './BasePressable';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText, type TextVariant } from './ThemedText';

const STATUSES = {
  idle: { className: 'border-outline bg-card-background', color: 'foreground' },
  correct: { className: 'border-primary bg-primary-container', color: 'primary' },
  wrong: { className: 'border-error bg-error-container', color: 'error' },
  inactive: { className: 'border-muted-background', color: 'foregroundMuted' },
} satisfies Record<string, { className: string; color: ColorRole }>;

export type AnswerStatus = keyof typeof STATUSES;

/** Returns an option's status. `pickedIndex` is null while the question is open. */
export function getAnswerStatus(
  optionIndex: number,
  pickedIndex: number | null,
  correctIndex: number,
): AnswerStatus {
  if (pickedIndex === null) {
    return 'idle';
  }
  if (optionIndex === correctIndex) {
    return 'correct';
  }
  return optionIndex === pickedIndex ? 'wrong' : 'inactive';
}

interface AnswerOptionProps {
  text: string;
  language: Language;
  status: AnswerStatus;
  /** Returns the option's status after the pick. */
  onPick(): AnswerStatus;
  /** A `tile` is centered and shares a grid row equally with its sibling. */
  layout?: 'row' | 'tile';
  textVariant?: TextVariant;
}

/** Shows the status that `onPick` returns at once, as a color. The rest renders in a transition. */
export function AnswerOption({
  text,
  language,
  status,
  onPick,
  layout = 'row',
  textVariant = 'label',
}: AnswerOptionProps): ReactElement {
  const { t } = useTranslation();
  const [optimisticStatus, setOptimisticStatus] = useOptimistic(status);
  const { className, color } = STATUSES[optimisticStatus];
  const isTile = layout === 'tile';
  const isMarked = status === 'correct' || status === 'wrong';
  const markedLabel = status === 'correct' ? 'quiz.optionCorrect' : 'quiz.optionWrong';
  const layoutClassName = isTile ? 'flex-1 px-2' : 'pl-4 pr-11';

  return (
    <BasePressable
      aria-label={isMarked ? t(markedLabel, { text }) : text}
      accessibilityLanguage={LOCALES[language]}
      disabled={status !== 'idle'}
      onPress={() => startTransition(() => setOptimisticStatus(onPick()))}
      className={`min-h-14 justify-center rounded-control border py-3 ${layoutClassName} ${className}`}
    >
      <ThemedText variant={textVariant} color={color} className={isTile ? 'text-center' : ''}>
        {text}
      </ThemedText>
      {isMarked && (
        <View
          className={
            isTile ? 'absolute right-1 top-1' : 'absolute bottom-0 right-4 top-0 justify-center'
          }
        >
          <ThemedIcon
            icon={status === 'correct' ? Check : X}
            color={color}
            size={isTile ? 16 : 20}
          />
        </View>
      )}
    </BasePressable>
  );
}
