import { Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { RADIUS, SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';
import { plannedMinutes } from '@Planner/lists/busyTime';
import { occurrencesBetween } from '@Planner/repeat/occurrences';
import { formatDuration, formatLongDate, formatShortWeekday } from '@Planner/text/format';
import { type Day, MINUTES_PER_HOUR, toDayId, weekdayOf } from '@Planner/time/days';
import { toMonthDate } from '@Planner/time/months';
import { useToday } from '@Store/clockStore';
import { usePlan } from '@Store/planStore';
import { showDay } from '@Store/viewStore';
import { memo, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { MAX_DIAL_TEXT_SCALE } from '../hooks/useDialTextScale';

const DISC = 32;
const BAR = { least: 4, most: 28, fullAtMinutes: 18 * MINUTES_PER_HOUR };

/** The selected date's week, with a bar under each day for how much of it is planned. */
export const WeekStrip = memo(function WeekStrip({ day }: { day: Day }): ReactNode {
  const styles = useStyles();
  const plan = usePlan();
  const today = useToday();
  const monday = day - weekdayOf(day);
  const loads = useMemo(() => {
    const week = occurrencesBetween(plan, toDayId(monday), toDayId(monday + 7));
    return Array.from({ length: 7 }, (_, offset) => plannedMinutes(week, monday + offset));
  }, [plan, monday]);

  return (
    <View style={styles.strip}>
      {loads.map((load, offset) => (
        <DayCell
          key={offset}
          day={monday + offset}
          today={today}
          load={load}
          isSelected={monday + offset === day}
        />
      ))}
    </View>
  );
});

interface CellProps {
  day: Day;
  today: Day;
  load: number;
  isSelected: boolean;
}

const DayCell = memo(function DayCell({ day, today, load, isSelected }: CellProps): ReactNode {
  const styles = useStyles();
  const share = Math.min(1, load / BAR.fullAtMinutes);
  const width = load === 0 ? 0 : BAR.least + share * (BAR.most - BAR.least);
  const planned = load === 0 ? 'nothing' : formatDuration(load);
  return (
    <Touchable
      aria-label={`${formatLongDate(day, today)}, ${planned} planned${isSelected ? ', shown' : ''}`}
      onPress={() => showDay(day)}
      style={styles.cell}
    >
      <Text
        variant="caption"
        tone={isSelected ? 'text' : 'muted'}
        maxFontSizeMultiplier={MAX_DIAL_TEXT_SCALE}
      >
        {formatShortWeekday(day)}
      </Text>
      <View style={[styles.disc, day === today && styles.today, isSelected && styles.selected]}>
        <Text
          variant="label"
          tone={isSelected ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={MAX_DIAL_TEXT_SCALE}
        >
          {toMonthDate(day).date}
        </Text>
      </View>
      <View style={[styles.load, { width }]} />
    </Touchable>
  );
});

const useStyles = themedStyles((theme) => ({
  strip: { flexDirection: 'row', paddingHorizontal: SPACE.xs, paddingVertical: SPACE.xs },
  cell: { flex: 1, alignItems: 'center', gap: 3 },
  disc: {
    minWidth: DISC,
    minHeight: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: theme.background,
  },
  today: { borderColor: theme.accentText },
  selected: { backgroundColor: theme.accent, borderColor: theme.accent },
  load: { height: 3, borderRadius: RADIUS.pill, backgroundColor: theme.accentText },
}));
