import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';

import { BasePressable } from '../../../components/BasePressable';
import { IconButton } from '../../../components/IconButton';
import { TextField } from '../../../components/TextField';
import { ThemedIcon } from '../../../components/ThemedIcon';
import { ThemedText } from '../../../components/ThemedText';
import type { Answer } from '../../../domain/games/game';
import {
  findMatchingAnswer,
  isTypedAnswerBlank,
  isTypedAnswerCorrect,
  MAX_TYPED_ANSWER_LENGTH,
} from '../../../domain/typedAnswer';
import { listAcceptedAnswers } from '../../../domain/typedAnswerItems';
import { useLanguages } from '../../../hooks/useLanguages';
import { useRuntime } from '../../../hooks/useRuntime';
import type { Game } from '../useGame';

/** The exact spelling of the last answer. It stays while the next one is typed. */
function LastAnswerLine({ game }: { game: Game }): ReactElement {
  const { t } = useTranslation();
  const { base, target } = useLanguages();
  const lastIndex = game.state.answers.length - 1;
  const answer = game.state.answers[lastIndex];

  if (answer === undefined) {
    return (
      <ThemedText variant="detail" color="foregroundMuted">
        {t('games.typeIn', { language: t(`common.languages.${target}`) })}
      </ThemedText>
    );
  }
  const { item } = game.getQuestion(lastIndex);
  const isCorrect = answer.outcome === 'correct';
  const color = isCorrect ? 'primary' : 'error';
  return (
    <View className="flex-row items-center gap-1.5">
      <ThemedIcon icon={isCorrect ? Check : X} color={color} size={16} />
      <ThemedText variant="detail" color="foregroundMuted" className="flex-1">
        <ThemedText variant="detailStrong" color={color} language={target}>
          {answer.matchedText ?? item[target]}
        </ThemedText>
        {` = ${item[base]}`}
      </ThemedText>
    </View>
  );
}

/** The prompt and the answer field, compact enough to fit above the keyboard of a small phone. */
export function TypedPanel({ game }: { game: Game }): ReactElement {
  const { t } = useTranslation();
  const { items } = useRuntime().catalog;
  const languages = useLanguages();
  const [draft, setDraft] = useState({ questionIndex: 0, text: '' });
  const fieldRef = useRef<TextInput>(null);
  const { isPaused, questionIndex } = game.state;
  const { item } = game.question;
  // Text belongs to one open question, so keystrokes during feedback never reach the next one.
  const isDraftCurrent = draft.questionIndex === questionIndex && game.answer === undefined;
  const input = isDraftCurrent ? draft.text : '';

  useEffect(() => {
    if (isPaused) {
      fieldRef.current?.blur();
    } else {
      fieldRef.current?.focus();
    }
  }, [isPaused, questionIndex]);

  function sendAnswer(answer: Answer): void {
    game.dispatch({ type: 'answer', answer });
  }

  function submitInput(): void {
    if (!isTypedAnswerBlank(input)) {
      const acceptedAnswers = listAcceptedAnswers(item, items, languages);
      const matchedText = findMatchingAnswer(input, acceptedAnswers);
      sendAnswer({
        outcome: isTypedAnswerCorrect(input, acceptedAnswers) ? 'correct' : 'wrong',
        matchedText,
      });
    }
  }

  return (
    <View className="gap-1.5 py-2">
      <View className="flex-row items-center gap-2">
        <ThemedText variant="title" role="heading" className="flex-1">
          {item[languages.base]}
        </ThemedText>
        <BasePressable
          onPress={() => sendAnswer({ outcome: 'unanswered' })}
          className="min-h-12 min-w-12 items-center justify-center rounded-control border border-outline px-3"
        >
          <ThemedText variant="detailStrong">{t('games.derby.pass')}</ThemedText>
        </BasePressable>
      </View>
      <View className="flex-row items-center gap-2">
        <TextField
          ref={fieldRef}
          label={t('games.derby.answerField')}
          placeholder={t('games.derby.answerField')}
          value={input}
          maxLength={MAX_TYPED_ANSWER_LENGTH}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          enterKeyHint="go"
          submitBehavior="submit"
          onChangeText={(text) => setDraft({ questionIndex, text })}
          onSubmitEditing={submitInput}
          className="min-w-0 flex-1"
        />
        <View className="rounded-control bg-primary">
          <IconButton
            icon={ArrowUp}
            color="onPrimary"
            label={t('games.derby.submit')}
            onPress={submitInput}
          />
        </View>
      </View>
      <LastAnswerLine game={game} />
    </View>
  );
}
