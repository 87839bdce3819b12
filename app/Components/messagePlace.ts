import { METRICS, SPACE } from '@Constants/Theme';
import type { MessageRoom } from '@Store/messageRoomStore';

/** A little air under what the message must not cover. */
const AIR = SPACE.xxs;
const WEEK_STRIP_HEIGHT = 62;
const TAB_BAR_HEIGHT = METRICS.tabBar + METRICS.addButtonRise;

interface Situation {
  height: number;
  /** Where the safe area ends, down the window. */
  floorY: number;
  room: MessageRoom | null;
  hasFootBar: boolean;
  fingerY: number | null;
}

/** From an edge of the safe area. The bar is at least `minHeight` high. */
export interface MessagePlace {
  edge: 'top' | 'bottom';
  distance: number;
  minHeight: number;
}

/**
 * Above the tab bar, if any, where there is room, and otherwise over the header. On a page that is scrolled
 * too far for the one and not far enough for the other, it covers the tab bar itself.
 */
export function messagePlace(situation: Situation): MessagePlace {
  const { height, floorY, room, hasFootBar, fingerY } = situation;
  const atFoot = (distance: number): MessagePlace | undefined => {
    const reach = distance + height + AIR;
    const fits = !room || reach <= TAB_BAR_HEIGHT + room.below;
    const fromFinger = Math.abs(floorY - distance - height / 2 - (fingerY ?? -Infinity));
    const isOffFinger = fromFinger >= (height + METRICS.touch) / 2;
    return fits && isOffFinger ? { edge: 'bottom', distance, minHeight: 0 } : undefined;
  };

  const above = room?.above ?? 0;
  // It hides the week strip, or the whole header, rather than half of a line.
  const covered = height <= WEEK_STRIP_HEIGHT ? WEEK_STRIP_HEIGHT : above - SPACE.xs;
  const minHeight = Math.max(height, Math.min(covered, above));
  const atHead: MessagePlace = { edge: 'top', distance: Math.max(0, above - minHeight), minHeight };

  return (
    (hasFootBar ? undefined : atFoot(SPACE.sm)) ??
    atFoot(TAB_BAR_HEIGHT + SPACE.sm) ??
    (height <= above ? atHead : (atFoot(SPACE.xs) ?? atHead))
  );
}
