import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AnswerOption, type AnswerStatus, getAnswerStatus } from '../../../components/AnswerOption';
import { ThemedText, type TextVariant } from '../../../components/ThemedText';
import { useLanguages } from '../../../hooks/useLanguages';
import type { Game } from '../useGame';
import { useLargeText } from '../useLargeText';

const MAX_DISPLAY_PROMPT_LENGTH = 16;

/** The largest variants first, with the lengths that fit a tile on a 320-point screen. */
const OPTION_VARIANTS = [
  { variant: 'heading', maxWordLength: 10, maxTextLength: 20 },
  { variant: 'label', maxWordLength: 13, maxTextLength: 32 },
] as const;

/** Returns one variant for all options, so that the size gives no hint. */
function selectOptionVariant(texts: readonly string[]): TextVariant {
  const words = texts.flatMap((text) => text.split(' '));
  const fitting = OPTION_VARIANTS.find(
    ({ maxWordLength, maxTextLength }) =>
      words.every((word) => word.length <= maxWordLength) &&
      texts.every((text) => text.length <= maxTextLength),
  );
  return fitting?.variant ?? 'detailStrong';
}

/** The prompt and its options: a 2×2 grid, or one column when the text is large. */
export function ChoicePanel({ game }: { game: Game }): ReactElement {
  const { t } = useTranslation();
  const { base, target } = useLanguages();
  const { isLargeText, measureLine } = useLargeText('detail');
  const { item, options, correctIndex } = game.question;
  const texts = options.map((option) => option[target]);
  const optionVariant = isLargeText ? 'detailStrong' : selectOptionVariant(texts);
  const isPromptSmall = isLargeText || item[base].length > MAX_DISPLAY_PROMPT_LENGTH;

  function getStatus(index: number, { answers, phase }: Game['state']): AnswerStatus {
    const answer = answers[game.state.questionIndex];
    if (answer === undefined) {
      return phase === 'ending' ? 'inactive' : 'idle';
    }
    // After a timeout nothing is picked, and only the correct option is marked.
    return getAnswerStatus(index, answer.pickedIndex ?? correctIndex, correctIndex);
  }

  function pickOption(pickedIndex: number): AnswerStatus {
    const outcome = pickedIndex === correctIndex ? 'correct' : 'wrong';
    const nextState = game.dispatch({ type: 'answer', answer: { outcome, pickedIndex } });
    return getStatus(pickedIndex, nextState);
  }

  const buttons = texts.map((text, index) => (
    <AnswerOption
      key={index}
      text={text}
      language={target}
      layout="tile"
      textVariant={optionVariant}
      status={getStatus(index, game.state)}
      onPick={() => pickOption(index)}
    />
  ));
  const rows = isLargeText ? buttons : [buttons.slice(0, 2), buttons.slice(2)];

  return (
    <View className="grow gap-2.5 pb-3">
      <View className="grow items-center justify-center pt-2.5">
        <ThemedText variant="detail" color="foregroundMuted" onLayout={measureLine}>
          {t('games.pickIn', { language: t(`common.languages.${target}`) })}
        </ThemedText>
        <ThemedText
          variant={isPromptSmall ? 'title' : 'display'}
          role="heading"
          className="text-center"
        >
          {item[base]}
        </ThemedText>
      </View>
      {rows.map((row, index) => (
        <View
          key={index}
          className={`grow flex-row gap-2.5 ${isLargeText ? 'min-h-14' : 'min-h-20'}`}
        >
          {row}
        </View>
      ))}
    </View>
  );
}
