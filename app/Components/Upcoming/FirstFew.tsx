import { previewOf } from '@Planner/lists/upcomingSelection';
import { Fragment, memo, type ReactNode, useMemo } from 'react';
import Animated, { LayoutAnimationConfig } from 'react-native-reanimated';

import { ROW_ENTERS, ROW_LEAVES, ROW_MOVES } from './motion';
import { NothingUpcoming } from './NothingUpcoming';
import { UpcomingRowView } from './UpcomingRowView';
import { useListControls } from './useListControls';
import type { UpcomingState } from './useUpcoming';

/** Now and next. */
const LEADING_ROWS = 2;

interface Props {
  upcoming: UpcomingState;
  cardCount: number;
  isCompact?: boolean;
  /** Goes straight after now and next, where it cannot push them down. */
  banner?: ReactNode;
}

/** The top of the Upcoming list, as the Clock and the Agenda show it. */
export const FirstFew = memo(function FirstFew({
  upcoming,
  cardCount,
  isCompact,
  banner,
}: Props): ReactNode {
  const preview = useMemo(() => previewOf(upcoming.rows, cardCount), [upcoming.rows, cardCount]);
  const { rows, controls, menu } = useListControls(preview, upcoming.rows);
  const look = isCompact ? 'compact' : 'cards';
  const views = rows.map((row) => (
    <Animated.View key={row.key} entering={ROW_ENTERS} exiting={ROW_LEAVES} layout={ROW_MOVES}>
      <UpcomingRowView row={row} today={upcoming.today} look={look} controls={controls} />
    </Animated.View>
  ));
  views.splice(LEADING_ROWS, 0, <Fragment key="banner">{banner}</Fragment>);
  return (
    <>
      <LayoutAnimationConfig skipEntering>{views}</LayoutAnimationConfig>
      {upcoming.occurrences.length === 0 && (
        <NothingUpcoming today={upcoming.today} furtherOff={upcoming.furtherOff} />
      )}
      {menu}
    </>
  );
});
