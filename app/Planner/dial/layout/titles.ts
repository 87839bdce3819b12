import { clamp, isAllDay, overlaps } from '../../time/days';
import { ARC_GAP } from '../draw/paths';
import { clearOfMarks } from '../draw/seam';
import { type Arc, MAX_LANES } from './arcs';
import {
  degreesOf,
  lengthOf,
  middleAngle,
  middleRadius,
  type Sector,
  sectorLength,
  sweepOf,
  thicknessOf,
  toRadians,
} from './geometry';
import { isMeasured, widthInEms } from './textWidth';
import { cutsOf, type Setting, setWhole, type TextBox } from './titleText';

const FONT_SIZES = [13, 12, 11];
/** For a title that the other sizes would cut. */
const LEAST_FONT_SIZE = 10;
const SMALL_DIAL = { under: 340, scale: 0.9 };
const PADDING = 3.5;
/** From the top of a capital to the foot of a descender, in ems. */
const INK_HEIGHT = 0.92;
export const TITLE_LINE_HEIGHT = 1.15;
const WRAPPED_LINES = [2, 3];
/** How far a curved title may bend past the vertical before it would read upside down. */
const BEND_DEGREES = 12;

export interface Title {
  key: string;
  /**
   * `curved` follows the arc. SVG lays such text out letter by letter, which breaks joined scripts
   * and emoji, so those run `along` it in a straight line. `across` runs like a spoke.
   */
  run: 'curved' | 'along' | 'across';
  /** Already wrapped and cut to fit, with a newline between its lines. */
  text: string;
  fontSize: number;
  lines: number;
  angle: number;
  radius: number;
  room: number;
  /** How much of the room its longest line fills. */
  length: number;
}

/** A way that a title could lie in an arc. */
type Box = TextBox & Pick<Title, 'run' | 'fontSize' | 'radius' | 'room'> & { sector: Sector };

const halfTangent = (sector: Sector): number =>
  Math.tan(toRadians(Math.min(sweepOf(sector) / 2, 89)));

const inkHeight = (fontSize: number, lines: number): number =>
  fontSize * (INK_HEIGHT + (lines - 1) * TITLE_LINE_HEIGHT);

/** Only the least size may fill its arc from edge to edge. */
const extraMargin = (fontSize: number): number => clamp(fontSize - LEAST_FONT_SIZE, 0, PADDING);

/** The angles between which a curved title stays in its arc and the right way up. */
function curvedReach(sector: Sector): [number, number] {
  const level = Math.round(middleAngle(sector) / 180) * 180;
  const padding = degreesOf(PADDING + ARC_GAP, middleRadius(sector));
  return [
    Math.max(sector.from + padding, level - 90 - BEND_DEGREES),
    Math.min(sector.to - padding, level + 90 + BEND_DEGREES),
  ];
}

/** The longest line, `height` tall with its margins, that the sector holds; and its middle's radius. */
function longestLine(
  run: Title['run'],
  sector: Sector,
  height: number,
): Pick<Title, 'length' | 'radius'> {
  if (run === 'across') {
    const inner = Math.max(sector.inner + PADDING, height / 2 / halfTangent(sector));
    const outer = Math.sqrt(sector.outer ** 2 - (height / 2) ** 2) - PADDING;
    return { length: outer - inner, radius: (inner + outer) / 2 };
  }
  const radius = middleRadius(sector);
  if (thicknessOf(sector) < height + ARC_GAP) return { length: 0, radius };
  if (run === 'curved') {
    const [from, to] = curvedReach(sector);
    return { length: lengthOf(to - from, radius), radius };
  }
  const withinRim = Math.sqrt(sector.outer ** 2 - (radius + height / 2) ** 2);
  const withinEnds = (radius - height / 2) * halfTangent(sector);
  return { length: 2 * (Math.min(withinRim, withinEnds) - PADDING), radius };
}

/** The boxes that a sector has room for, best first: large before small, one line before several. */
function boxesIn(sector: Sector, canCurve: boolean, sizeTiers: readonly number[][]): Box[] {
  const isWedge = sectorLength(sector) < thicknessOf(sector);
  const boxes: Box[] = [];
  for (const fontSizes of sizeTiers) {
    for (const lines of [1, ...WRAPPED_LINES]) {
      const lengthwise = canCurve && lines === 1 ? 'curved' : 'along';
      const runs: Title['run'][] = isWedge ? ['across', lengthwise] : [lengthwise, 'across'];
      for (const fontSize of fontSizes) {
        for (const run of runs) {
          const margin = extraMargin(fontSize);
          const height = inkHeight(fontSize, lines) + ARC_GAP + margin;
          const { length, radius } = longestLine(run, sector, height);
          const room = length - margin;
          const ems = room / fontSize;
          if (ems > 0) boxes.push({ run, fontSize, lines, room, radius, ems, sector });
        }
      }
    }
  }
  return boxes;
}

function titleFrom(key: string, { box, lines }: Setting<Box>): Title {
  const { run, fontSize, radius, room, sector } = box;
  const length = Math.max(...lines.map(widthInEms)) * fontSize;
  let angle = middleAngle(sector);
  if (run === 'curved') {
    const [from, to] = curvedReach(sector);
    const half = degreesOf(length / 2, radius);
    angle = clamp(angle, from + half, to - half);
  }
  const text = lines.join('\n');
  return { key, run, text, fontSize, lines: lines.length, angle, radius, room, length };
}

function textOf({ occurrence }: Arc): string {
  const words = occurrence.title.normalize('NFC').replace(/\s+/g, ' ').trim();
  return isAllDay(occurrence) ? `All day · ${words}` : words;
}

/** The longer of the two parts into which the hand divides a sector, if it crosses it. */
function besideHand(sector: Sector, hand: number): Sector | undefined {
  if (hand <= sector.from || hand >= sector.to) return undefined;
  const half = degreesOf(ARC_GAP / 2, sector.inner);
  return hand < middleAngle(sector)
    ? { ...sector, from: hand + half }
    : { ...sector, to: hand - half };
}

/**
 * A title for each arc that has room for one and is not painted over. `arcs` are in paint order.
 * A title shrinks and wraps before it is cut, and steps aside for the `hand` if it loses nothing.
 */
export function titlesFor(arcs: readonly Arc[], textScale: number, hand = -1): Title[] {
  const scaled = FONT_SIZES.map((size) => size * textScale);
  const least = LEAST_FONT_SIZE * Math.min(textScale, 1);
  const sizeTiers = [scaled, ...(textScale > 1 ? [FONT_SIZES] : []), [least]];
  const texts = [...new Set(arcs.map(textOf))];
  const textByCut = new Map(texts.map((text) => [text, text]));
  const isCovered = (arc: Arc, index: number): boolean =>
    arc.lane === MAX_LANES &&
    arcs.some((other, above) => above > index && other.lane === MAX_LANES && overlaps(other, arc));

  function settingOf(arc: Arc): Setting<Box> | undefined {
    const text = textOf(arc);
    const canCurve = isMeasured(text);
    const sector = clearOfMarks(arc);
    const boxes = boxesIn(sector, canCurve, sizeTiers);
    const whole = setWhole(text, boxes);
    if (whole) {
      const side = isAllDay(arc.occurrence) ? undefined : besideHand(sector, hand);
      return (side && setWhole(text, boxesIn(side, canCurve, [[whole.box.fontSize]]))) ?? whole;
    }
    const cut = cutsOf(text, boxes, texts).find(
      ({ lines }) => (textByCut.get(lines.join(' ')) ?? text) === text,
    );
    if (cut) textByCut.set(cut.lines.join(' '), text);
    return cut;
  }

  return arcs.flatMap((arc, index) => {
    const setting = isCovered(arc, index) ? undefined : settingOf(arc);
    return setting ? titleFrom(arc.key, setting) : [];
  });
}

/** Titles shrink a little on a small dial, unless the user has asked for larger text. */
export const titleScale = (dialSize: number, textScale: number): number =>
  textScale === 1 && dialSize < SMALL_DIAL.under ? SMALL_DIAL.scale : textScale;

/** Whether a title would be upside down unless it is turned half round. */
export function isFlipped({ run, angle }: Title): boolean {
  return run === 'across' ? angle > 180 : angle > 90 && angle < 270;
}

/** The part of the dial that a title covers. */
export function titleSector({ run, angle, radius, length, fontSize, lines }: Title): Sector {
  const height = inkHeight(fontSize, lines);
  const [radial, around] = run === 'across' ? [length, height] : [height, length];
  const inner = radius - radial / 2;
  const reach = degreesOf(around / 2, inner);
  const outer = Math.hypot(radius + radial / 2, run === 'along' ? around / 2 : 0);
  return { from: angle - reach, to: angle + reach, inner, outer };
}
