import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BasePressable } from '../../../components/BasePressable';
import { ThemedText } from '../../../components/ThemedText';
import type { PainOption, PainQuestion } from '../../../domain/content';
import { getLocalized } from '../../../domain/language';
import { useLanguages } from '../../../hooks/useLanguages';

function isScaleQuestion(question: PainQuestion): boolean {
  return question.id === 'intensity';
}

interface AnswerTileProps {
  question: PainQuestion;
  answer: PainOption;
  isSelected: boolean;
  onToggle(question: PainQuestion, answerId: string): void;
}

const AnswerTile = memo(function AnswerTile({
  question,
  answer,
  isSelected,
  onToggle,
}: AnswerTileProps): ReactElement {
  const { base, target } = useLanguages();
  const label = getLocalized(answer, 'label', base);
  const isScale = isScaleQuestion(question);
  const surfaceClassName = isSelected ? 'bg-foreground' : 'bg-muted-background';
  const color = isSelected ? 'foregroundInverse' : 'foreground';

  return (
    <BasePressable
      role={question.allowsMultiple ? 'checkbox' : 'radio'}
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => onToggle(question, answer.id)}
      className={`p-[3px] ${isScale ? 'w-[16.6%] min-w-12' : 'min-w-[50%] max-w-full grow'}`}
    >
      <View
        className={`min-h-12 grow justify-center rounded-control ${surfaceClassName} ${isScale ? 'items-center' : 'px-3 py-2'}`}
      >
        <ThemedText variant={isScale ? 'score' : 'label'} color={color}>
          {label}
        </ThemedText>
        {!isScale && (
          <ThemedText
            variant="caption"
            color={isSelected ? color : 'foregroundMuted'}
            language={target}
          >
            {getLocalized(answer, 'label', target)}
          </ThemedText>
        )}
      </View>
    </BasePressable>
  );
});

interface QuestionSectionProps extends Pick<AnswerTileProps, 'question' | 'onToggle'> {
  answerIds: readonly string[];
}

/** Shows both languages, so that a coach can hand the phone to a player. */
export function QuestionSection({
  question,
  answerIds,
  onToggle,
}: QuestionSectionProps): ReactElement {
  const { t } = useTranslation();
  const { base, target } = useLanguages();
  const title = getLocalized(question, 'title', base);

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <ThemedText variant="label" role="heading">
          {title}
        </ThemedText>
        <ThemedText variant="detail" color="foregroundMuted" language={target}>
          {getLocalized(question, 'title', target)}
        </ThemedText>
      </View>
      <View
        role={question.allowsMultiple ? 'group' : 'radiogroup'}
        aria-label={title}
        className="-m-[3px] flex-row flex-wrap"
      >
        {question.answers.map((answer) => (
          <AnswerTile
            key={answer.id}
            question={question}
            answer={answer}
            isSelected={answerIds.includes(answer.id)}
            onToggle={onToggle}
          />
        ))}
      </View>
      {isScaleQuestion(question) && (
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <ThemedText variant="caption" color="foregroundMuted">
            {t('pain.scale.min')}
          </ThemedText>
          <ThemedText variant="caption" color="foregroundMuted">
            {t('pain.scale.max')}
          </ThemedText>
        </View>
      )}
    </View>
  );
}
