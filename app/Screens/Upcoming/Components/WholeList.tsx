import { ActionSheet } from '@Components/Upcoming/ActionSheet';
import { ROW_MOVES } from '@Components/Upcoming/motion';
import { NothingUpcoming } from '@Components/Upcoming/NothingUpcoming';
import { UpcomingRowView } from '@Components/Upcoming/UpcomingRowView';
import type { UpcomingState } from '@Components/Upcoming/useUpcoming';
import { useDayList } from '@Hooks/useDayList';
import type { UpcomingRow } from '@Planner/lists/upcomingRows';
import type { Occurrence } from '@Planner/plan';
import { type ReactNode, useCallback, useState } from 'react';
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
export function WholeList({ upcoming, rows }: Props): ReactNode {
  const [menuFor, setMenuFor] = useState<Occurrence | null>(null);
  const renderRow = useCallback(
    ({ item }: ListRenderItemInfo<UpcomingRow>) => (
      <UpcomingRowView row={item} upcoming={upcoming} isWholeList onMenu={setMenuFor} />
    ),
    [upcoming],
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
            <NothingUpcoming today={upcoming.today} furtherOff={upcoming.furtherOff} />
          ) : null
        }
      />
      {menuFor && <ActionSheet occurrence={menuFor} onClose={() => setMenuFor(null)} />}
    </>
  );
}
