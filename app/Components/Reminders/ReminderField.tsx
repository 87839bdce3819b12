import { SPACE } from '@Constants/Theme';
import { accessWarning, BROWSER_NOTE } from '@Store/accessWarning';
import { useReminders } from '@Store/reminderStore';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Banner } from '../Banner';
import { Text } from '../Text';
import { ReminderPicker, type ReminderPickerProps } from './ReminderPicker';

/** An event's reminder, with whatever would keep it from firing. */
export function ReminderField(props: Omit<ReminderPickerProps, 'label'>): ReactNode {
  const { value } = props;
  const access = useReminders((state) => state.access);
  // A permission that can still be asked for is no problem yet: saving will ask.
  const warning =
    value && access && access.permission !== 'askable' ? accessWarning(access, [value]) : null;
  return (
    <View style={styles.field}>
      <ReminderPicker label="Reminder" {...props} />
      {warning && <Banner {...warning} />}
      {value && !warning && Platform.OS === 'web' && (
        <Text variant="detail" tone="muted">
          {BROWSER_NOTE}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACE.sm } });
