import { useMemo } from 'react';
import type { ViewStyle } from 'react-native';

import { useTabBarClearance } from './useTabBarClearance';

interface KeyedRow {
  kind: string;
  key: string;
}

interface DayListProps<Row> {
  data: readonly Row[];
  keyExtractor: (row: Row) => string;
  stickyHeaderIndices: number[];
  removeClippedSubviews: false;
  contentContainerStyle: ViewStyle;
}

const keyExtractor = (row: KeyedRow): string => row.key;

/** A list's props for rows under sticky days, with its foot clear of the tab bar and messages. */
export function useDayList<Row extends KeyedRow>(rows: readonly Row[]): DayListProps<Row> {
  const paddingBottom = useTabBarClearance();
  return useMemo(
    () => ({
      data: rows,
      keyExtractor,
      stickyHeaderIndices: rows.flatMap((row, index) => (row.kind === 'day' ? index : [])),
      // Android clips a list only while it has no sticky rows, and can crash as that flips.
      removeClippedSubviews: false,
      contentContainerStyle: { paddingBottom },
    }),
    [rows, paddingBottom],
  );
}
