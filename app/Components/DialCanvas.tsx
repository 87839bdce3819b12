import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

/** A square drawing whose origin is its centre. It is only a picture: touches pass through. */
export function DialCanvas({ size, children }: { size: number; children: ReactNode }): ReactNode {
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', pointerEvents: 'none' } });
