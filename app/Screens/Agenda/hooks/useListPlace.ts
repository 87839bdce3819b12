import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type RefCallback, useCallback, useMemo, useRef, useState } from 'react';

import type { Row } from '../rows';

interface Place {
  row: Row | undefined;
  /** How far the top of the list is past the top of that row. */
  viewOffset: number;
}

interface ListPlace {
  placeProps: Pick<FlashListProps<Row>, 'initialScrollIndex' | 'initialScrollIndexParams'> & {
    ref: RefCallback<FlashListRef<Row>>;
  };
  scrollToTop: () => void;
}

function placeOf(list: FlashListRef<Row>): Place | undefined {
  const offset = list.getAbsoluteLastScrollOffset();
  if (offset <= 0) return undefined;
  const index = list.getFirstVisibleIndex();
  return { row: list.props.data?.[index], viewOffset: offset - (list.getLayout(index)?.y ?? 0) };
}

/** The row's own index, or that of its day if it has gone. */
function indexOf(rows: readonly Row[], { key, day }: Row): number {
  const own = rows.findIndex((row) => row.key === key);
  const index = own === -1 ? rows.findIndex((row) => row.day >= day) : own;
  return index === -1 ? rows.length - 1 : index;
}

/** Opens a list at `firstPlace`, and where it was left if it is mounted again. */
export function useListPlace(rows: readonly Row[], firstPlace: () => Place | undefined): ListPlace {
  const list = useRef<FlashListRef<Row>>(null);
  const [place, setPlace] = useState(firstPlace);
  const ref = useCallback((mounted: FlashListRef<Row>) => {
    list.current = mounted;
    return () => setPlace(placeOf(mounted));
  }, []);
  const initialScrollIndex = useMemo(() => place?.row && indexOf(rows, place.row), [rows, place]);
  return {
    placeProps: { ref, initialScrollIndex, initialScrollIndexParams: place },
    // By offset, it would be thrown back down as the rows above are measured for the first time.
    scrollToTop: () => void list.current?.scrollToIndex({ index: 0 }),
  };
}
