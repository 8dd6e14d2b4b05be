import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Item } from '../../domain/content';
import { isPrestigeRank } from '../../domain/levels';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePromotion } from '../../hooks/usePromotion';
import { ActionButton } from '../ActionButton';
import { ItemRow } from '../ItemRow';
import { LevelBadge } from '../LevelBadge';
import { MenuGroup } from '../MenuGroup';
import { RankProgressRow } from '../RankProgressRow';
import { ScreenLayout } from '../ScreenLayout';
import { ThemedText } from '../ThemedText';
import { Confetti } from './Confetti';
import { ResultFooter } from './ResultFooter';
import { ResultScoreboard, type ResultScoreboardProps } from './ResultScoreboard';

const PROMOTION_BADGE_SIZE = 112;

export interface ResultAction {
  label: string;
  onPress(): void;
}

interface ResultLayoutProps extends ResultScoreboardProps {
  /** About 128 points square. A promotion replaces it, and moves `title` below its own. */
  illustration: ReactNode;
  title: string;
  subtitle?: string;
  isCelebration?: boolean;
  missedItems?: readonly Item[];
  secondaryAction?: ResultAction;
  primaryAction: ResultAction;
  /** Below the scoreboard. */
  children?: ReactNode;
}

/** The screen that ends every session, drive and game. */
export function ResultLayout({
  illustration,
  title,
  subtitle,
  isCelebration = false,
  missedItems = [],
  secondaryAction,
  primaryAction,
  children,
  ...scoreboardProps
}: ResultLayoutProps): ReactElement {
  const { t } = useTranslation();
  const promotion = usePromotion();
  const hero = promotion
    ? {
        picture: <LevelBadge rank={promotion.rank} size={PROMOTION_BADGE_SIZE} />,
        heading: t(isPrestigeRank(promotion.rank) ? 'results.prestigeRaised' : 'results.promoted'),
        lines: [
          `${t(`ranks.${promotion.previousRank.id}`)} → ${t(`ranks.${promotion.rank.id}`)}`,
          title,
        ],
      }
    : { picture: illustration, heading: title, lines: subtitle === undefined ? [] : [subtitle] };
  useAnnouncement([hero.heading, ...hero.lines].join('. '));

  return (
    <ScreenLayout
      contentClassName="gap-5 pt-3"
      footer={
        <ResultFooter>
          {secondaryAction && <ActionButton isInRow variant="secondary" {...secondaryAction} />}
          <ActionButton isInRow {...primaryAction} />
        </ResultFooter>
      }
    >
      <View className="items-center gap-1">
        {promotion || isCelebration ? (
          <Confetti>{hero.picture}</Confetti>
        ) : (
          <View className="py-5">{hero.picture}</View>
        )}
        <ThemedText variant="display" role="heading" className="text-center">
          {hero.heading}
        </ThemedText>
        {hero.lines.map((line) => (
          <ThemedText key={line} color="foregroundMuted" className="text-center">
            {line}
          </ThemedText>
        ))}
      </View>
      <ResultScoreboard {...scoreboardProps} />
      {children}
      {!promotion && <RankProgressRow />}
      {missedItems.length > 0 && (
        <MenuGroup title={t('results.missed', { count: missedItems.length })}>
          {missedItems.map((item) => (
            <ItemRow key={item.id} item={item} />
          ))}
        </MenuGroup>
      )}
    </ScreenLayout>
  );
}
