import { DAY_HEADER_HEIGHT } from '@Components/DayHeader';
import { Text } from '@Components/Text';
import { useUpcoming } from '@Components/Upcoming/useUpcoming';
import { SPACE } from '@Constants/Theme';
import { useDayList } from '@Hooks/useDayList';
import { useStoreWhile } from '@Hooks/useStoreWhile';
import { type AgendaRow, continuationOn, rowIndexAt } from '@Planner/agenda';
import { formatLongDate } from '@Planner/format';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useClock } from '@Store/clockStore';
import { usePlanStore } from '@Store/planStore';
import { updateSettings, useSettings } from '@Store/settingsStore';
import { type ReactNode, useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useAgendaPages } from '../hooks/useAgendaPages';
import { AgendaRowView } from './AgendaRowView';
import { PinnedBar } from './PinnedBar';
import { PinnedCards } from './PinnedCards';

// Upcoming's cards are the list's first row. They slide under the pinned bar as the days scroll, so
// folding moves nothing under the finger, and the list keeps its place when their height changes.
const PINNED = { kind: 'pinned', key: 'pinned' } as const;

type Row = AgendaRow | typeof PINNED;

/** Rows of one shape have the same parts and height, so the list reuses and places them in one pass. */
function shapeOf(row: Row): string {
  if (row.kind !== 'event') return row.kind;
  return continuationOn(row.occurrence, row.day) ? 'overnight' : 'event';
}

interface Props {
  from: number;
  /** A time on the first day to open at. */
  openAt: number | undefined;
  isLive: boolean;
}

export function AgendaList({ from, openAt, isLive }: Props): ReactNode {
  const plan = useStoreWhile(isLive, usePlanStore, (state) => state.plan);
  const now = useStoreWhile(isLive, useClock, (state) => state);
  const upcoming = useUpcoming(isLive);
  const [pages, loadMore] = useAgendaPages(plan, from);
  const isFolded = useSettings((settings) => settings.upcomingFolded);
  const [isScrolledPast, setScrolledPast] = useState(false);
  const list = useRef<FlashListRef<Row>>(null);
  const { fontScale } = useWindowDimensions();

  const [firstIndex] = useState(() => openAt && rowIndexAt(pages.rows, openAt) + 1);
  const rows = useMemo((): Row[] => [PINNED, ...pages.rows], [pages.rows]);
  const renderRow = useCallback(
    ({ item }: ListRenderItemInfo<Row>) =>
      item.kind === 'pinned' ? (
        <PinnedCards upcoming={upcoming} isFolded={isFolded} />
      ) : (
        <AgendaRowView row={item} now={now} />
      ),
    [upcoming, isFolded, now],
  );
  const followScroll = useCallback((index: number) => setScrolledPast(index !== -1), []);

  const toggleFold = (): void => {
    updateSettings({ upcomingFolded: !isFolded && !isScrolledPast });
    list.current?.scrollToTop();
  };

  return (
    <>
      <PinnedBar upcoming={upcoming} isFolded={isFolded || isScrolledPast} onToggle={toggleFold} />
      <FlashList
        ref={list}
        testID="agenda-list"
        {...useDayList(rows)}
        renderItem={renderRow}
        getItemType={shapeOf}
        drawDistance={250}
        onChangeStickyIndex={followScroll}
        initialScrollIndex={firstIndex}
        initialScrollIndexParams={{ viewOffset: -DAY_HEADER_HEIGHT * fontScale }}
        onEndReached={loadMore}
        onEndReachedThreshold={2}
        ListFooterComponent={
          pages.isComplete ? (
            <Text variant="detail" tone="muted" style={styles.end}>
              {pages.rows.length > 0
                ? 'Nothing more is planned.'
                : `Nothing is planned from ${formatLongDate(from, upcoming.today)} on.`}
            </Text>
          ) : null
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ end: { padding: SPACE.xl, textAlign: 'center' } });
