import { METRICS, RADIUS } from '@Constants/Theme';
import { useColumnWidth } from '@Hooks/useColumnWidth';
import { useTheme } from '@Hooks/useTheme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

export const NOTCH_WIDTH = 96;
/** The air between the "+" and the notch around it. */
const NOTCH_GAP = 5;
const SHOULDER = 10;

/** The bar's fill: a rounded left shoulder, and a notch at the right in which the "+" sits. */
export function TabBarShape({ height }: { height: number }): ReactNode {
  const theme = useTheme();
  const width = useColumnWidth();
  const radius = METRICS.addButton / 2 + NOTCH_GAP;
  const middle = width - NOTCH_WIDTH / 2;
  const [left, right] = [middle - radius, middle + radius];
  const centreY = METRICS.addButton / 2 - METRICS.addButtonRise;
  const outline = [
    `M0 ${height} V${RADIUS.sheet} Q0 0 ${RADIUS.sheet} 0 H${left - SHOULDER}`,
    `Q${left} 0 ${left} ${SHOULDER} V${centreY} A${radius} ${radius} 0 0 0 ${right} ${centreY}`,
    `V${SHOULDER} Q${right} 0 ${right + SHOULDER} 0 H${width} V${height} Z`,
  ].join(' ');
  return (
    // Opaque, so that no scraps of a list show around the "+".
    <View aria-hidden style={[styles.shape, { backgroundColor: theme.background }]}>
      <Svg width={width} height={height}>
        <Path d={outline} fill={theme.tabBar} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ shape: { position: 'absolute', bottom: 0 } });
