import { ROW_MOVES } from '@Components/Upcoming/motion';
import { NothingUpcoming } from '@Components/Upcoming/NothingUpcoming';
import { UpcomingRowView } from '@Components/Upcoming/UpcomingRowView';
import { useListControls } from '@Components/Upcoming/useListControls';
import type { UpcomingState } from '@Components/Upcoming/useUpcoming';
import { useDayList } from '@Hooks/useDayList';
import type { UpcomingRow } from '@Planner/lists/upcomingRows';
import { type ReactNode, useCallback } from 'react';
import type { ListRenderItemInfo } from 'react-native';
import Animated from 'react-native-reanimated';

const FIRST_ROWS = 6;

interface Props {
  upcoming: UpcomingState;
  rows: UpcomingRow[];
}

/**
 * A FlatList, unlike the Agenda: it draws its first rows in one pass, where FlashList measures
 * several times, and it keeps a cell for each row, so rows can spring to their new places.
 */
export function WholeList({ upcoming, rows: shown }: Props): ReactNode {
  const { today } = upcoming;
  const { rows, controls, menu } = useListControls(shown);
  const renderRow = useCallback(
    ({ item }: ListRenderItemInfo<UpcomingRow>) => (
      <UpcomingRowView row={item} today={today} look="wholeList" controls={controls} />
    ),
    [today, controls],
  );
  return (
    <>
      <Animated.FlatList
        testID="upcoming"
        renderItem={renderRow}
        {...useDayList(rows)}
        itemLayoutAnimation={ROW_MOVES}
        initialNumToRender={FIRST_ROWS}
        maxToRenderPerBatch={FIRST_ROWS}
        windowSize={3}
        ListFooterComponent={
          upcoming.occurrences.length === 0 ? (
            <NothingUpcoming today={today} furtherOff={upcoming.furtherOff} />
          ) : null
        }
      />
      {menu}
    </>
  );
}
