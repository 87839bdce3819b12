import { COMPACT_ROW_GAP, compactRowHeight } from '@Components/Upcoming/compactRowStyles';
import { METRICS, SPACE } from '@Constants/Theme';
import { useColumnWidth } from '@Hooks/useColumnWidth';
import { clamp } from '@Planner/time/days';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

const DIAL = { least: 260, cramped: 280, comfortable: 310, most: 560 };
/** Upcoming's heading: its link's target reaches a little into its neighbours. */
export const HEADING_HEIGHT = METRICS.touch - SPACE.sm;
const SHORT_MESSAGE_ROOM = 60;
/** The dial gives up this much, at most, for a short message to fit under now and next. */
const SLACK = 12;
/** What two full cards and a message with offers take, beyond two compact rows. */
const FULL_CARDS_ROOM = 240;

/** The header starts at its height in the standard text size, so that a launch lays out once. */
const useHeights = create(() => ({ header: 122, banner: 0 }));

const measure =
  (part: 'header' | 'banner') =>
  ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A browser measures all of a hidden screen as zero.
    if (layout.width > 0 && Math.abs(layout.height - useHeights.getState()[part]) > 1) {
      useHeights.setState({ [part]: Math.round(layout.height) });
    }
  };

/** For the view around the date and the week strip. */
export const measureHeader = measure('header');
export const measureBanner = measure('banner');

interface ClockLayout {
  dialSize: number;
  /** From the top of the page to the top of the dial. */
  dialTop: number;
  /** Otherwise "See all" moves to a corner of the dial. */
  hasHeading: boolean;
  hasFullCards: boolean;
  /** Otherwise a banner about storage lies over the week strip. */
  hasBannerRoom: boolean;
  /** What is left between the next event's row and the tab bar. */
  spare: number;
}

/** Shares out the first screen: the header, then now and next, and all the rest for the dial. */
export function useClockLayout(): ClockLayout {
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const widest = Math.min(useColumnWidth() - SPACE.xs, DIAL.most);
  const { header, banner } = useHeights();

  const page = height - insets.top - insets.bottom - METRICS.tabBar - METRICS.addButtonRise;
  const underHeader = page - header - 2 * (compactRowHeight(fontScale) + COMPACT_ROW_GAP);
  const hasBannerRoom = banner === 0 || underHeader - banner >= DIAL.cramped;
  const bannerHeight = hasBannerRoom ? banner : 0;
  const heading = Math.max(HEADING_HEIGHT, HEADING_HEIGHT * fontScale);
  const hasHeading = underHeader - bannerHeight - heading >= Math.min(widest, DIAL.comfortable);
  const room = underHeader - bannerHeight - (hasHeading ? heading : 0);

  const wanted = room - SHORT_MESSAGE_ROOM >= widest - SLACK ? room - SHORT_MESSAGE_ROOM : room;
  const dialSize = Math.floor(clamp(wanted, DIAL.least, widest));
  const spare = room - dialSize;
  return {
    dialSize,
    dialTop: bannerHeight + header,
    hasHeading,
    hasFullCards: spare >= FULL_CARDS_ROOM * fontScale,
    hasBannerRoom,
    spare,
  };
}
