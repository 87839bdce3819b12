import { type Band, degreesOf } from '../layout/geometry';
import { type Title, titleSector } from '../layout/titles';
import { spokePath } from './paths';

const CLEARANCE = 2;

/** The now hand as one path, broken wherever it would strike through a title. */
export function handPath(angle: number, reach: Band, titles: readonly Title[]): string {
  const inTheWay = titles
    .map(titleSector)
    .filter(({ from, to, inner }) => {
      const margin = degreesOf(CLEARANCE, inner);
      return angle > from - margin && angle < to + margin;
    })
    .sort((a, b) => a.inner - b.inner);

  let path = '';
  let radius = reach.inner;
  for (const { inner, outer } of inTheWay) {
    if (inner - CLEARANCE > radius) path += spokePath(angle, radius, inner - CLEARANCE);
    radius = Math.max(radius, outer + CLEARANCE);
  }
  return path + spokePath(angle, radius, reach.outer);
}
