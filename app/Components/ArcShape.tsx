import { ARC_GAP, roundedSector } from '@Planner/dial/draw/paths';
import type { Sector } from '@Planner/dial/layout/geometry';
import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

interface Props {
  sector: Sector;
  color: string;
  /** Sets it off from whatever it lies over. */
  outline?: string;
  testID?: string;
}

export function ArcShape({ sector, color, outline, testID }: Props): ReactNode {
  const { d, strokeWidth } = roundedSector(sector);
  const shape = { d, strokeLinejoin: 'round' } as const;
  return (
    <>
      {outline && (
        <Path {...shape} fill="none" stroke={outline} strokeWidth={strokeWidth + ARC_GAP * 2} />
      )}
      <Path {...shape} testID={testID} fill={color} stroke={color} strokeWidth={strokeWidth} />
    </>
  );
}
