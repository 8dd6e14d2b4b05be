import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ThemedText } from '../../../components/ThemedText';
import { CALENDAR_DAY_COUNT, listCalendarWeeks } from '../../../domain/calendar';
import { DAILY_GOAL_MINUTES } from '../../../domain/dailyGoal';
import { type LocalDate, toUtcDate } from '../../../domain/dates';
import { useProgress } from '../../../hooks/useProgress';
import { useDateFormatter } from '../useDateFormatter';
import { ProgressSection } from './ProgressSection';

const CELL_CLASS_NAME = 'h-10 flex-1 items-center justify-center rounded-tag border-2';

const DAY_STYLES = {
  met: { className: 'bg-reward', color: 'onReward' },
  missed: { className: 'bg-muted-background', color: 'foregroundMuted' },
  pending: { className: 'bg-screen-background', color: 'foreground' },
} as const;

interface DayCellProps {
  date: LocalDate;
  label: string;
  isMet: boolean;
  isToday: boolean;
}

function DayCell({ date, label, isMet, isToday }: DayCellProps): ReactElement {
  const unmetStyle = isToday ? DAY_STYLES.pending : DAY_STYLES.missed;
  const { className, color } = isMet ? DAY_STYLES.met : unmetStyle;
  const borderClassName = isToday ? 'border-foreground' : 'border-transparent';
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className={`${CELL_CLASS_NAME} ${className} ${borderClassName}`}
    >
      <ThemedText variant="scoreLabel" color={color}>
        {toUtcDate(date).getUTCDate()}
      </ThemedText>
      {/* The dot marks a met goal without relying on color. */}
      {isMet && <View className="absolute bottom-0.5 h-1 w-1 rounded-full bg-on-reward" />}
    </View>
  );
}

export function GoalCalendar(): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const goalDates = useProgress((state) => state.goalDates);
  const today = useProgress((state) => state.today);
  const weeks = listCalendarWeeks(today);
  const metCount = weeks.flat().filter((date) => date !== null && goalDates.has(date)).length;
  const metText = t('progress.calendar.met');
  const unmetText = t('progress.calendar.unmet');

  function renderCell(date: LocalDate | null, weekdayIndex: number): ReactElement {
    if (date === null) {
      return <View key={weekdayIndex} className={`${CELL_CLASS_NAME} border-transparent`} />;
    }
    const isMet = goalDates.has(date);
    const label = `${formatDate(date)}: ${isMet ? metText : unmetText}`;
    return <DayCell key={date} date={date} label={label} isMet={isMet} isToday={date === today} />;
  }

  return (
    <ProgressSection
      title={t('progress.calendar.title', { dayCount: CALENDAR_DAY_COUNT })}
      summary={metCount > 0 ? t('progress.calendar.metCount', { count: metCount }) : undefined}
    >
      <View className="gap-1">
        <View aria-hidden className="flex-row gap-1 pb-1">
          {t('progress.weekdayInitials', { returnObjects: true }).map((initial, weekdayIndex) => (
            <ThemedText
              key={weekdayIndex}
              variant="compact"
              color="foregroundMuted"
              className="flex-1 text-center"
            >
              {initial}
            </ThemedText>
          ))}
        </View>
        {weeks.map((week, weekIndex) => (
          <View key={weekIndex} className="flex-row gap-1">
            {week.map(renderCell)}
          </View>
        ))}
      </View>
      {metCount === 0 && (
        <ThemedText variant="detail" color="foregroundMuted" className="pt-3">
          {t('progress.calendar.empty', { minutes: DAILY_GOAL_MINUTES })}
        </ThemedText>
      )}
    </ProgressSection>
  );
}
