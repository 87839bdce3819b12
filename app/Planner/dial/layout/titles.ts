import { clamp, isAllDay, overlaps } from '../../time/days';
import { clearOfMarks } from '../draw/continuesMarks';
import { type Arc, MAX_LANES } from './arcs';
import {
  degreesOf,
  lengthOf,
  middleAngle,
  middleRadius,
  type Sector,
  sweepOf,
  thicknessOf,
  toRadians,
} from './geometry';
import { isMeasured, shortenedTo, widthInEms } from './textWidth';

const FONT_SIZES = [13, 11];
/** Tried only where the others leave an arc with no title at all. */
const LAST_RESORT_SIZES = [10];
const PADDING = 4;
/** How tall the letters stand, in ems. */
const INK_HEIGHT = 1.1;
export const TITLE_LINE_HEIGHT = 1.2;
const WRAPPED_LINES = [2, 3];
/** How full a wrapped line is, at a guess. */
const WRAP_FILL = 0.8;
const LEAST_ROOM_EMS = 2;
/** How far a curved title may bend past the vertical before it would read upside down. */
const BEND_DEGREES = 12;

export interface Title {
  key: string;
  /**
   * `curved` follows the arc. SVG lays such text out letter by letter, which breaks joined scripts
   * and emoji, so those run `along` it in a straight line. `across` runs like a spoke.
   */
  run: 'curved' | 'along' | 'across';
  /** Curved text is already shortened; straight text is cut to `room` by its view. */
  text: string;
  fontSize: number;
  /** Straight text may wrap. */
  lines: number;
  angle: number;
  radius: number;
  room: number;
  /** About how much of the room the text fills. */
  length: number;
}

type Place = Pick<Title, 'run' | 'angle' | 'radius' | 'room'>;

const halfTangent = (sector: Sector): number =>
  Math.tan(toRadians(Math.min(sweepOf(sector) / 2, 89)));

const inkHeight = ({ fontSize, lines }: Pick<Title, 'fontSize' | 'lines'>): number =>
  fontSize * (INK_HEIGHT + (lines - 1) * TITLE_LINE_HEIGHT);

function curvedPlace(sector: Sector, width: number): Place {
  const radius = middleRadius(sector);
  const middle = middleAngle(sector);
  const halfMiddle = Math.round(middle / 180) * 180;
  const padding = degreesOf(PADDING, radius);
  const from = Math.max(sector.from + padding, halfMiddle - 90 - BEND_DEGREES);
  const to = Math.min(sector.to - padding, halfMiddle + 90 + BEND_DEGREES);
  const reach = Math.min(degreesOf(width, radius), to - from) / 2;
  const angle = clamp(middle, from + reach, to - reach);
  return { run: 'curved', angle, radius, room: lengthOf(to - from, radius) };
}

function alongPlace(sector: Sector, height: number): Place {
  const radius = middleRadius(sector);
  const withinRim = Math.sqrt(sector.outer ** 2 - (radius + height / 2) ** 2);
  const withinEnds = (radius - height / 2) * halfTangent(sector);
  const room = 2 * (Math.min(withinRim, withinEnds) - PADDING);
  return { run: 'along', angle: middleAngle(sector), radius, room };
}

function acrossPlace(sector: Sector, height: number, width: number): Place {
  const inner = Math.max(sector.inner + PADDING, height / 2 / halfTangent(sector));
  const outer = Math.sqrt(sector.outer ** 2 - (height / 2) ** 2) - PADDING;
  // A narrow arc is roomiest at the rim, so its title sits there.
  const isNarrow = inner > sector.inner + PADDING;
  const room = isNarrow ? Math.min(outer - inner, width + PADDING) : outer - inner;
  return { run: 'across', angle: middleAngle(sector), radius: outer - room / 2, room };
}

function titleOf(arc: Arc, fontSizes: number[]): Title | null {
  const words = arc.occurrence.title.normalize('NFC').replace(/\s+/g, ' ').trim();
  const text = isAllDay(arc.occurrence) ? `All day · ${words}` : words;
  const ems = widthInEms(text);
  const canCurve = isMeasured(text);
  const sector = clearOfMarks(arc);

  const longestWordEms = Math.max(...text.split(' ').map(widthInEms));

  const optionsIn = (
    lines: number,
  ): (Place & Pick<Title, 'fontSize' | 'lines'> & { roomEms: number })[] =>
    fontSizes.flatMap((fontSize) => {
      const [height, width] = [inkHeight({ fontSize, lines }), fontSize * ems];
      const places = [acrossPlace(sector, height, width)];
      if (thicknessOf(sector) >= height + PADDING) {
        places.unshift(
          canCurve && lines === 1 ? curvedPlace(sector, width) : alongPlace(sector, height),
        );
      }
      return places
        .filter(({ room }) => lines === 1 || room >= longestWordEms * fontSize)
        .map((place) => {
          const roomEms = (place.room / fontSize) * (lines === 1 ? 1 : lines * WRAP_FILL);
          return { ...place, fontSize, lines, roomEms };
        });
    });
  const options = optionsIn(1);
  if (options.every((option) => option.roomEms < ems))
    options.push(...WRAPPED_LINES.flatMap(optionsIn));
  const { roomEms, ...best } =
    options.find((option) => option.roomEms >= ems) ??
    options.reduce((a, b) => (b.roomEms > a.roomEms ? b : a));
  if (roomEms < Math.min(ems, LEAST_ROOM_EMS)) return null;

  return {
    ...best,
    key: arc.key,
    text: best.run === 'curved' ? shortenedTo(text, roomEms) : text,
    length: Math.min(best.room, ems * best.fontSize),
  };
}

/** A title for each arc that has room for one and is not painted over. `arcs` are in paint order. */
export function titlesFor(arcs: readonly Arc[], textScale: number): Title[] {
  const fontSizes = [...FONT_SIZES.map((size) => size * textScale), Math.min(...FONT_SIZES)];
  const isCovered = (arc: Arc, index: number): boolean =>
    arc.lane === MAX_LANES &&
    arcs.some((other, above) => above > index && other.lane === MAX_LANES && overlaps(other, arc));
  return arcs.flatMap((arc, index) =>
    isCovered(arc, index) ? [] : (titleOf(arc, fontSizes) ?? titleOf(arc, LAST_RESORT_SIZES) ?? []),
  );
}

/** Whether a title would be upside down unless it is turned half round. */
export function isFlipped({ run, angle }: Title): boolean {
  return run === 'across' ? angle > 180 : angle > 90 && angle < 270;
}

/** The part of the dial that a title covers. */
export function titleSector(title: Title): Sector {
  const { run, angle, radius, length } = title;
  const height = inkHeight(title);
  const [radial, around] = run === 'across' ? [length, height] : [height, length];
  const inner = radius - radial / 2;
  const reach = degreesOf(around / 2, inner);
  const outer = Math.hypot(radius + radial / 2, run === 'along' ? around / 2 : 0);
  return { from: angle - reach, to: angle + reach, inner, outer };
}
