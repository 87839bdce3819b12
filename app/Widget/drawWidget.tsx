import { RADIUS, type Theme, THEMES, TYPE } from '@Constants/Theme';
import { formatCount, formatShortDate, formatTime, nearDayName } from '@Planner/text/format';
import { dayOf, toDay, toMinute } from '@Planner/time/days';
import type { WidgetSnapshot } from '@Planner/widgetSnapshot';
import type { JSX } from 'react';
import {
  FlexWidget,
  type HexColor,
  TextWidget,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import frame from './frame.json';
import { TODAY_LINK } from './link';

/** "15:00", "Tomorrow, 09:00" or "Fri 8 Jan, all day". */
function describeStart({ date, nextStart, isNextAllDay, clockFormat }: WidgetSnapshot): string {
  if (nextStart === null) return '';
  const minute = toMinute(nextStart);
  const [day, today] = [dayOf(minute), toDay(date)];
  const time = isNextAllDay ? 'all day' : formatTime(minute, clockFormat);
  return day === today ? time : `${nearDayName(day, today) ?? formatShortDate(day, day)}, ${time}`;
}

function line(text: string, color: string, variant: 'strong' | 'label'): JSX.Element {
  const style = { ...TYPE[variant], color: color as HexColor };
  return <TextWidget text={text} maxLines={1} truncate="END" style={style} />;
}

// The library calls these as plain functions: no hooks, no fragments and no null.
function card(snapshot: WidgetSnapshot, theme: Theme): JSX.Element {
  const title = snapshot.nextTitle ?? 'Nothing next';
  const start = describeStart(snapshot);
  const count = `${formatCount(snapshot.countToday, 'event')} today`;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: TODAY_LINK }}
      accessibilityLabel={[title, start, count].filter(Boolean).join('. ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'flex-end',
        padding: frame.padding,
        // The ticking time and date are native views, laid over this space.
        paddingTop: frame.padding + frame.clockHeight,
        borderRadius: RADIUS.card,
        backgroundColor: theme.background as HexColor,
      }}
    >
      {line(title, theme.text, 'strong')}
      {start !== '' && line(start, theme.accentText, 'label')}
      {line(count, theme.muted, 'label')}
    </FlexWidget>
  );
}

export const drawWidget = (snapshot: WidgetSnapshot): WidgetRepresentation => ({
  light: card(snapshot, THEMES.light),
  dark: card(snapshot, THEMES.dark),
});
