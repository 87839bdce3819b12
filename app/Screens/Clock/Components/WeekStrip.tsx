import { Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { RADIUS, SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';
import { DAYS_IN_STRIP } from '@Planner/dial/touch/strip';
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
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { MAX_DIAL_TEXT_SCALE } from '../hooks/useDialTextScale';
import { useDropTarget } from '../touch/useDropTarget';
import { useWeekSwipe } from '../touch/useWeekSwipe';

const DISC = 32;
const BAR = { least: 4, most: 28, fullAtMinutes: 18 * MINUTES_PER_HOUR };

/**
 * A week, with a bar under each day for how much of it is planned. A swipe turns the strip alone,
 * so that an arc can be dropped on a day of another week.
 */
export const WeekStrip = memo(function WeekStrip({ day }: { day: Day }): ReactNode {
  const styles = useStyles();
  const plan = usePlan();
  const today = useToday();
  const { weeksOn, gesture, slide } = useWeekSwipe(day);
  const monday = day - weekdayOf(day) + weeksOn * DAYS_IN_STRIP;
  const { frame, targetDay } = useDropTarget(monday);
  const loads = useMemo(() => {
    const week = occurrencesBetween(plan, toDayId(monday), toDayId(monday + DAYS_IN_STRIP));
    return Array.from({ length: DAYS_IN_STRIP }, (_, at) => plannedMinutes(week, monday + at));
  }, [plan, monday]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View testID="week-strip" ref={frame} collapsable={false} style={styles.strip}>
        <Animated.View style={[styles.week, slide]}>
          {loads.map((load, offset) => (
            <DayCell
              key={offset}
              day={monday + offset}
              today={today}
              load={load}
              isSelected={monday + offset === day}
              isTarget={monday + offset === targetDay}
            />
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
});

interface CellProps {
  day: Day;
  today: Day;
  load: number;
  isSelected: boolean;
  /** An arc is being held over it. */
  isTarget: boolean;
}

const DayCell = memo(function DayCell(props: CellProps): ReactNode {
  const { day, today, load, isSelected, isTarget } = props;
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
      {isTarget && <View testID="drop-day" style={styles.target} />}
      <Text
        variant="caption"
        tone={isTarget ? 'onAccent' : isSelected ? 'text' : 'muted'}
        maxFontSizeMultiplier={MAX_DIAL_TEXT_SCALE}
      >
        {formatShortWeekday(day)}
      </Text>
      <View
        style={[
          styles.disc,
          day === today && styles.today,
          (isSelected || isTarget) && styles.selected,
        ]}
      >
        <Text
          variant="label"
          tone={isSelected || isTarget ? 'onAccent' : 'text'}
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
  strip: { marginHorizontal: SPACE.xs, paddingVertical: SPACE.xs, overflow: 'hidden' },
  week: { flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center', gap: 3 },
  target: {
    position: 'absolute',
    top: -SPACE.xxs,
    bottom: -SPACE.xxs,
    width: '100%',
    borderRadius: RADIUS.card,
    backgroundColor: theme.accent,
  },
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
