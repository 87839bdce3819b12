import type { FlashListProps } from '@shopify/flash-list';
import { useMemo } from 'react';
import { Platform } from 'react-native';

import { useTabBarClearance } from './useTabBarClearance';

interface Row {
  kind: string;
  key: string;
}

const keyExtractor = (row: Row): string => row.key;
const getItemType = (row: Row): string => row.kind;
const stickyHeaderConfig = { useNativeDriver: Platform.OS !== 'web' };

/** A FlashList's props for rows under sticky days, with its foot clear of the tab bar and messages. */
export function useDayList<Item extends Row>(
  rows: readonly Item[],
): Omit<FlashListProps<Item>, 'renderItem'> {
  const paddingBottom = useTabBarClearance();
  return useMemo(
    () => ({
      data: rows,
      keyExtractor,
      getItemType,
      stickyHeaderConfig,
      stickyHeaderIndices: rows.flatMap((row, index) => (row.kind === 'day' ? index : [])),
      contentContainerStyle: { paddingBottom },
    }),
    [rows, paddingBottom],
  );
}
