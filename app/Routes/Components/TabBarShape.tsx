import { RADIUS } from '@Constants/Theme';
import { useColumnWidth } from '@Hooks/useColumnWidth';
import { useTheme } from '@Hooks/useTheme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

export const NOTCH_WIDTH = 112;
const NOTCH_DEPTH = 37;

/** The bar's fill: a rounded left shoulder, and a notch at the right for the "+". */
export function TabBarShape({ height }: { height: number }): ReactNode {
  const width = useColumnWidth();
  const middle = width - NOTCH_WIDTH / 2;
  const outline = [
    `M0 ${height} V${RADIUS.sheet} Q0 0 ${RADIUS.sheet} 0 H${width - NOTCH_WIDTH}`,
    `C${middle - 28} 0 ${middle - 42} ${NOTCH_DEPTH} ${middle} ${NOTCH_DEPTH}`,
    `C${middle + 42} ${NOTCH_DEPTH} ${middle + 28} 0 ${width} 0 V${height} Z`,
  ].join(' ');
  return (
    <View aria-hidden style={styles.shape}>
      <Svg width={width} height={height}>
        <Path d={outline} fill={useTheme().tabBar} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ shape: { position: 'absolute', bottom: 0 } });
