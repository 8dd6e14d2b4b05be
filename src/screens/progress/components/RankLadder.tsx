import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  calculateRankProgress,
  isPrestigeRank,
  LEVELS,
  PRESTIGE_RANKS,
} from '../../../domain/levels';
import { useProgress } from '../../../hooks/useProgress';
import { ProgressSection } from './ProgressSection';
import { CurrentRankRow, RankRow } from './RankRow';

const LEVEL_SECTION = { id: 'levels', ranks: [...LEVELS].reverse() } as const;
const PRESTIGE_SECTION = { id: 'prestige', ranks: [...PRESTIGE_RANKS].reverse() } as const;

/** Each section lists its highest rank first. The section of the current rank comes first. */
export function RankLadder(): ReactElement {
  const { t } = useTranslation();
  const currentRank = useProgress((state) => calculateRankProgress(state.profile?.xp ?? 0).rank);
  const sections = isPrestigeRank(currentRank)
    ? [PRESTIGE_SECTION, LEVEL_SECTION]
    : [LEVEL_SECTION, PRESTIGE_SECTION];

  return (
    <>
      {sections.map(({ id, ranks }) => (
        <ProgressSection key={id} title={t(`progress.ladder.${id}`)}>
          {ranks.map((rank) =>
            rank === currentRank ? (
              <CurrentRankRow key={rank.id} />
            ) : (
              <RankRow key={rank.id} rank={rank} isReached={rank.minXp < currentRank.minXp} />
            ),
          )}
        </ProgressSection>
      ))}
    </>
  );
}
