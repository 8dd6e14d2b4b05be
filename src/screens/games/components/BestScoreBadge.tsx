import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { useProgress } from '../../../hooks/useProgress';
import type { ScoredGame } from '../../../store/schema';

export function BestScoreBadge({ gameId }: { gameId: ScoredGame }): ReactElement {
  const { t } = useTranslation();
  const bestScore = useProgress((state) => state.results.gameBests[gameId]);
  return bestScore === undefined ? (
    <Badge label={t('games.noBest')} />
  ) : (
    <Badge tone="reward" label={t(`games.${gameId}.best`, { count: bestScore })} />
  );
}
