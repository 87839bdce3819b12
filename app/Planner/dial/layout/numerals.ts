import { clamp } from '../../time/days';
import { type Band, FULL_TURN, type Point, pointAt } from './geometry';
import { widthInEms } from './textWidth';

const OFFSET = { share: 22 / 152, least: 18.5, most: 22 };
const MAJOR_EVERY_HOURS = 3;
const FONT_SIZES = { major: 13, minor: 11 };

/** An hour's numeral, by its middle. */
export interface Numeral extends Point {
  text: string;
  angle: number;
  isMajor: boolean;
  fontSize: number;
  width: number;
}

/** The circle through the middles of the numerals. */
export const numeralRadius = ({ outer }: Band): number =>
  outer + clamp(outer * OFFSET.share, OFFSET.least, OFFSET.most);

export const numeralsFor = (ring: Band, hours: number): Numeral[] =>
  Array.from({ length: hours }, (_, hour) => {
    const text = String(hours === 12 && hour === 0 ? 12 : hour);
    const angle = (hour / hours) * FULL_TURN;
    const isMajor = hour % MAJOR_EVERY_HOURS === 0;
    const fontSize = FONT_SIZES[isMajor ? 'major' : 'minor'];
    const width = widthInEms(text) * fontSize;
    return {
      ...pointAt(angle, numeralRadius(ring)),
      text,
      angle,
      isMajor,
      fontSize,
      width,
    };
  });
