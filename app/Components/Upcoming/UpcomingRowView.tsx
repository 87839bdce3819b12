import type { UpcomingRow } from '@Planner/lists/upcomingRows';
import { upcomingDayName } from '@Planner/lists/upcomingWeek';
import { formatShortDate } from '@Planner/text/format';
import type { Day } from '@Planner/time/days';
import type { ReactNode } from 'react';

import { DayHeader } from '../DayHeader';
import { FreeGapRow } from './FreeGapRow';
import { FreeNowRow } from './FreeNowRow';
import { SlimEventRow } from './SlimEventRow';
import { UpcomingCard } from './UpcomingCard';
import type { ListControls } from './useListControls';

interface Props {
  row: UpcomingRow;
  today: Day;
  /** The whole list has headers for its days, and room for actions on the cards at hand. */
  look: 'compact' | 'cards' | 'wholeList';
  controls: ListControls;
}

/** Hands each row plain values, so that a tick draws again only those whose words have changed. */
export function UpcomingRowView({ row, today, look, controls }: Props): ReactNode {
  switch (row.kind) {
    case 'day':
      return (
        <DayHeader
          title={upcomingDayName(row.day, today)}
          detail={formatShortDate(row.day, today)}
        />
      );
    case 'gap': {
      const { startMinute, endMinute, freeMinutes } = row;
      return <FreeGapRow {...{ startMinute, endMinute, freeMinutes }} />;
    }
    case 'freeNow': {
      const { startMinute, endMinute, freeMinutes } = row;
      return <FreeNowRow {...{ startMinute, endMinute, freeMinutes }} />;
    }
    case 'ended':
      return <SlimEventRow occurrence={row.occurrence} status={row.status} controls={controls} />;
    case 'allDay': {
      const status = look === 'wholeList' ? 'All day' : `${row.status}, all day`;
      return <SlimEventRow occurrence={row.occurrence} status={status} controls={controls} />;
    }
    case 'card':
      return (
        <UpcomingCard
          testID="upcoming-card"
          occurrence={row.occurrence}
          when={row.status}
          status={row.status}
          progress={row.progress}
          note={row.note?.text}
          isClash={row.note?.isClash}
          isCompact={look === 'compact'}
          role={look === 'wholeList' ? row.role : undefined}
          controls={controls}
        />
      );
  }
}
