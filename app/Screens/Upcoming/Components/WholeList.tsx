import { ActionSheet } from '@Components/Upcoming/ActionSheet';
import { NothingUpcoming } from '@Components/Upcoming/NothingUpcoming';
import { UpcomingRowView } from '@Components/Upcoming/UpcomingRowView';
import type { UpcomingState } from '@Components/Upcoming/useUpcoming';
import { useDayList } from '@Hooks/useDayList';
import type { Occurrence } from '@Planner/plan';
import type { UpcomingRow } from '@Planner/upcomingRows';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactNode, useCallback, useRef, useState } from 'react';

import { useReordering } from '../hooks/useReordering';
import { IsReordering, MovingCell } from './MovingCell';

interface Props {
  upcoming: UpcomingState;
  rows: UpcomingRow[];
}

export function WholeList({ upcoming, rows }: Props): ReactNode {
  const list = useRef<FlashListRef<UpcomingRow>>(null);
  const [menuFor, setMenuFor] = useState<Occurrence | null>(null);
  const isReordering = useReordering(list);
  const renderRow = useCallback(
    ({ item }: ListRenderItemInfo<UpcomingRow>) => (
      <UpcomingRowView row={item} upcoming={upcoming} isWholeList onMenu={setMenuFor} />
    ),
    [upcoming],
  );
  return (
    <IsReordering value={isReordering}>
      <FlashList
        ref={list}
        testID="upcoming"
        renderItem={renderRow}
        {...useDayList(rows)}
        CellRendererComponent={MovingCell}
        ListFooterComponent={
          upcoming.occurrences.length === 0 ? (
            <NothingUpcoming today={upcoming.today} furtherOff={upcoming.furtherOff} />
          ) : null
        }
      />
      {menuFor && <ActionSheet occurrence={menuFor} onClose={() => setMenuFor(null)} />}
    </IsReordering>
  );
}
