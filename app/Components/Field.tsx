import { SPACE } from '@Constants/Theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

interface Props {
  label: string;
  error?: string;
  children: ReactNode;
}

/** A form control with its label above it and its error below. */
export function Field({ label, error, children }: Props): ReactNode {
  return (
    <View style={styles.field}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <Text role="alert" variant="label" tone="error">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACE.xs } });
