import type { LucideIcon } from 'lucide-react-native';
import { type ComponentType, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '../../../components/ActionButton';
import { CategoryPicker } from '../../../components/CategoryPicker';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { ThemedIcon } from '../../../components/ThemedIcon';
import { ThemedText } from '../../../components/ThemedText';
import type { ScoredGame } from '../../../store/schema';
import { GamePicture } from '../art/GamePicture';
import { BestScoreBadge } from './BestScoreBadge';

export interface RoundProps {
  /** Null stands for all categories. */
  categoryId: string | null;
  onAgain(): void;
}

interface GameFlowProps {
  gameId: ScoredGame;
  instructions: readonly { icon: LucideIcon; text: string }[];
  modeControl?: ReactNode;
  /** One game from its first question to its result. It is mounted anew for each replay. */
  Round: ComponentType<RoundProps>;
}

/** Shows how to play and the category picker, then the rounds. */
export function GameFlow({
  gameId,
  instructions,
  modeControl,
  Round,
}: GameFlowProps): ReactElement {
  const { t } = useTranslation();
  const [categoryId, setCategoryId] = useState<string | null>(null);
  const [roundNumber, setRoundNumber] = useState(0);

  function startRound(): void {
    setRoundNumber(roundNumber + 1);
  }

  if (roundNumber > 0) {
    return <Round key={roundNumber} categoryId={categoryId} onAgain={startRound} />;
  }
  return (
    <ScreenLayout
      header={
        <ScreenHeader>
          <ThemedText variant="heading" role="heading" className="flex-1 pr-3">
            {t(`games.${gameId}.name`)}
          </ThemedText>
        </ScreenHeader>
      }
      contentClassName="gap-4"
      footer={
        <ScreenFooter>
          <ActionButton label={t('games.start')} onPress={startRound} />
        </ScreenFooter>
      }
    >
      <View className="max-h-80 min-h-24 grow items-start overflow-hidden rounded-card p-3">
        <View className="absolute inset-0">
          <GamePicture gameId={gameId} />
        </View>
        <BestScoreBadge gameId={gameId} />
      </View>
      <View className="gap-2.5">
        {instructions.map(({ icon, text }) => (
          <View key={text} className="flex-row items-center gap-3">
            <ThemedIcon icon={icon} />
            <ThemedText className="flex-1">{text}</ThemedText>
          </View>
        ))}
      </View>
      <View className="mt-auto gap-3">
        {modeControl}
        <CategoryPicker
          categoryId={categoryId}
          onSelectCategory={setCategoryId}
          onSelectAll={() => setCategoryId(null)}
        />
      </View>
    </ScreenLayout>
  );
}
