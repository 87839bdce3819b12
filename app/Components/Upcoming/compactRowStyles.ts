import { METRICS, RADIUS, SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';

import { CARD_INDENT } from '../OccurrenceCard';

const TITLE_LINE = 20;
const DETAIL_LINE = 17;
const PADDING = 5;
export const COMPACT_ROW_GAP = SPACE.xs;

/** Neither line ever wraps, so the Clock knows the height before it draws. */
export const compactRowHeight = (fontScale: number): number =>
  Math.max(METRICS.touch, (TITLE_LINE + DETAIL_LINE) * fontScale + 2 * PADDING);

export const useCompactRowStyles = themedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    marginHorizontal: METRICS.gutter,
    marginVertical: COMPACT_ROW_GAP / 2,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  filled: { backgroundColor: theme.card },
  outlined: { boxShadow: `inset 0 0 0 1px ${theme.hairline}` },
  body: { flex: 1, paddingLeft: CARD_INDENT, paddingTop: PADDING - 1, paddingBottom: PADDING + 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  title: { lineHeight: TITLE_LINE },
  detail: { fontSize: 13, lineHeight: DETAIL_LINE },
  givesWay: { flex: 1 },
  whole: { flexShrink: 0 },
}));
