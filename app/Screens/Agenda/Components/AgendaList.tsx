import { DAY_HEADER_HEIGHT } from '@Components/DayHeader';
import { useUpcoming } from '@Components/Upcoming/useUpcoming';
import { useDayList } from '@Hooks/useDayList';
import { useStoreWhile } from '@Hooks/useStoreWhile';
import { rowAtHour, rowAtNow } from '@Planner/lists/agenda';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useClock } from '@Store/clockStore';
import { usePlanStore } from '@Store/planStore';
import { updateSettings, useSettings } from '@Store/settingsStore';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { Platform, useWindowDimensions } from 'react-native';

import { useAgendaPages } from '../hooks/useAgendaPages';
import { useListPlace } from '../hooks/useListPlace';
import { PINNED, type Row, shapeOf } from '../rows';
import { AgendaRowView } from './AgendaRowView';
import { ListEnd } from './ListEnd';
import { PinnedBar } from './PinnedBar';
import { PinnedCards } from './PinnedCards';

const IS_BROWSER = Platform.OS === 'web';
const DRAW_DISTANCE = 250;
// A browser spends more on handling a scroll event in every frame than on drawing the rows.
const SCROLLING = IS_BROWSER ? { scrollEventThrottle: 40 } : {};
const STICKY_HEADERS = { useNativeDriver: !IS_BROWSER };

interface Props {
  from: number;
  /** A time on the first day to open at. Without one, today opens at now. */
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
  const { fontScale } = useWindowDimensions();

  const rows = useMemo((): Row[] => [PINNED, ...pages.rows], [pages.rows]);
  const dayListProps = useDayList(rows);
  const { placeProps, scrollToTop } = useListPlace(rows, () => {
    // With nothing to come, now is the offer to plan something, at the top.
    const opensAtNow = from === upcoming.today && upcoming.occurrences.length > 0;
    const atNow = opensAtNow ? rowAtNow(pages.rows, now.minute) : undefined;
    const row = openAt === undefined ? atNow : rowAtHour(pages.rows, openAt);
    return row && { row, viewOffset: -DAY_HEADER_HEIGHT * fontScale };
  });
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
    scrollToTop();
  };

  // A browser gives a covered screen no size. FlashList would then mount every row and lose its place.
  if (IS_BROWSER && !isLive) {
    if (isScrolledPast) setScrolledPast(false);
    return null;
  }
  return (
    <>
      <PinnedBar upcoming={upcoming} isFolded={isFolded || isScrolledPast} onToggle={toggleFold} />
      <FlashList
        testID="agenda-list"
        {...dayListProps}
        {...placeProps}
        {...SCROLLING}
        renderItem={renderRow}
        getItemType={shapeOf}
        drawDistance={DRAW_DISTANCE}
        stickyHeaderConfig={STICKY_HEADERS}
        onChangeStickyIndex={followScroll}
        onEndReached={loadMore}
        onEndReachedThreshold={2}
        ListFooterComponent={
          pages.isComplete ? <ListEnd pages={pages} today={upcoming.today} /> : null
        }
      />
    </>
  );
}
