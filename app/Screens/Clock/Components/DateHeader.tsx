import { DateTimeButton } from '@Components/DateTimeButton';
import { Icon } from '@Components/Icon';
import { IconButton } from '@Components/IconButton';
import { Text } from '@Components/Text';
import { METRICS, SPACE, TYPE } from '@Constants/Theme';
import { useColumnWidth } from '@Hooks/useColumnWidth';
import { widthInEms } from '@Planner/dial/layout/textWidth';
import {
  dateFormatter,
  formatCount,
  formatLongDate,
  formatShortDate,
  nearDayName,
} from '@Planner/text/format';
import type { Day } from '@Planner/time/days';
import { useToday } from '@Store/clockStore';
import { showDay } from '@Store/viewStore';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DaySlide } from './DaySlide';

const formatHeaderDate = dateFormatter('ddd, D MMMM');
/** What the margins, the caret and the arrows take, and what the toggle does. */
const ARROWS_WIDTH = 138;
const TOGGLE_WIDTH = 92;

function relativeDay(day: Day, today: Day): string {
  const days = formatCount(Math.abs(day - today), 'day');
  return nearDayName(day, today) ?? (day > today ? `In ${days}` : `${days} ago`);
}

interface Props {
  day: Day;
  /** Sits between the date and the arrows. */
  toggle: ReactNode;
}

export const DateHeader = memo(function DateHeader({ day, toggle }: Props): ReactNode {
  const today = useToday();
  const room = useColumnWidth() - ARROWS_WIDTH - (toggle ? TOGGLE_WIDTH : 0);
  const { fontScale } = useWindowDimensions();
  const full = formatHeaderDate(day, today);
  const fits = (text: string): boolean =>
    widthInEms(text) * TYPE.title.fontSize * fontScale <= room;
  const date = fits(full) ? full : formatShortDate(day, today);

  return (
    <View style={styles.header}>
      <DateTimeButton
        mode="date"
        value={day}
        onChange={showDay}
        label="Go to date"
        valueText={`${relativeDay(day, today)}, ${formatLongDate(day, today)}`}
        style={styles.date}
      >
        <DaySlide day={day}>
          <Text variant="detail" tone="muted">
            {relativeDay(day, today)}
          </Text>
          <View style={styles.row}>
            <Text
              testID="selected-date"
              variant={fits(date) ? 'title' : 'strong'}
              style={styles.words}
            >
              {date}
            </Text>
            <Icon name="caret-down" size={METRICS.smallIcon} />
          </View>
        </DaySlide>
      </DateTimeButton>
      <View style={styles.controls}>
        {toggle}
        <IconButton icon="chevron-back" label="Previous day" onPress={() => showDay(day - 1)} />
        <IconButton icon="chevron-forward" label="Next day" onPress={() => showDay(day + 1)} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: METRICS.gutter,
    paddingTop: SPACE.sm,
  },
  // With large text the controls wrap to a line of their own.
  controls: { flexDirection: 'row', marginLeft: 'auto' },
  date: { maxWidth: '100%', minHeight: METRICS.touch + SPACE.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xxs },
  words: { flexShrink: 1 },
});
