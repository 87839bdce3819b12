import { Text } from '@Components/Text';
import { SPACE } from '@Constants/Theme';
import { useTabBarClearance } from '@Hooks/useTabBarClearance';
import type { AgendaPages } from '@Planner/lists/agenda';
import { formatLongDate } from '@Planner/text/format';
import type { Day } from '@Planner/time/days';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

/** With its share of its day's header, no card is lower than this. */
const LEAST_CARD_HEIGHT = 70;

/** Pads a short list to a screenful, or opening it at now would stop halfway through Upcoming. */
export function ListEnd({ pages, today }: { pages: AgendaPages; today: Day }): ReactNode {
  const screenful = useWindowDimensions().height - useTabBarClearance();
  const cardCount = pages.rows.filter(({ kind }) => kind === 'event').length;
  const minHeight = cardCount > 0 ? Math.max(0, screenful - cardCount * LEAST_CARD_HEIGHT) : 0;
  return (
    <Text variant="detail" tone="muted" style={[styles.end, { minHeight }]}>
      {cardCount > 0
        ? 'Nothing more is planned.'
        : `Nothing is planned from ${formatLongDate(pages.from, today)} on.`}
    </Text>
  );
}

const styles = StyleSheet.create({ end: { padding: SPACE.xl, textAlign: 'center' } });
