import Flame from 'lucide-react-native/icons/flame';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { XP_AWARDS } from '../domain/xp';
import { useRuntime } from '../hooks/useRuntime';
import { useSnackbar } from './Snackbar';

export function DailyGoalToast(): null {
  const { t } = useTranslation();
  const { progress } = useRuntime();
  const showSnackbar = useSnackbar();

  useEffect(
    () =>
      progress.state.subscribe((state, previous) => {
        const wasLoaded = previous.profile !== null;
        if (wasLoaded && state.goalDates.size > previous.goalDates.size) {
          const text = t('common.goalMet', { xp: XP_AWARDS.dailyGoal });
          showSnackbar({ text, icon: Flame, tone: 'reward' });
        }
      }),
    [progress, showSnackbar, t],
  );
  return null;
}
