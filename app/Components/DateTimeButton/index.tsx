import { useTheme } from '@Hooks/useTheme';
import { dayOf, minuteOfDay, MS_PER_DAY, MS_PER_MINUTE } from '@Planner/time/days';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useClockFormat } from '@Store/settingsStore';
import { type ReactNode, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Touchable } from '../Touchable';
import type { DateTimeButtonProps } from './props';

type Mode = DateTimeButtonProps['mode'];

// The pickers exchange Dates. In UTC these carry the wall clock unchanged, whatever the zone.
const ZONE = 'UTC';
// A date is given at noon, far from either midnight. A time is a day on, since iOS ignores instant 0.
const toDate = (mode: Mode, value: number): Date =>
  new Date(mode === 'date' ? (value + 0.5) * MS_PER_DAY : MS_PER_DAY + value * MS_PER_MINUTE);

function fromDate(mode: Mode, date: Date): number {
  const minute = Math.floor(date.getTime() / MS_PER_MINUTE);
  return mode === 'date' ? dayOf(minute) : minuteOfDay(minute);
}

/** A control that opens the system's date or time picker. */
export function DateTimeButton(props: DateTimeButtonProps): ReactNode {
  const { mode, value, onChange, label, valueText, style, children } = props;
  const is24Hour = useClockFormat() === '24';
  const [isSheetOpen, setSheetOpen] = useState(false);

  const open = (): void => {
    if (Platform.OS !== 'android') return setSheetOpen(true);
    DateTimePickerAndroid.open({
      mode,
      is24Hour,
      value: toDate(mode, value),
      timeZoneName: ZONE,
      onValueChange: (_event, date) => onChange(fromDate(mode, date)),
    });
  };

  return (
    <>
      <Touchable
        aria-label={label}
        accessibilityValue={{ text: valueText }}
        onPress={open}
        style={style}
      >
        {children}
      </Touchable>
      {isSheetOpen && <PickerSheet {...props} onClose={() => setSheetOpen(false)} />}
    </>
  );
}

function PickerSheet(props: DateTimeButtonProps & { onClose: () => void }): ReactNode {
  const { mode, value, onChange, label, onClose } = props;
  const theme = useTheme();
  // iOS has no 24-hour switch; the locale decides.
  const timeLocale = useClockFormat() === '24' ? 'en-GB' : 'en-US';
  return (
    <Sheet title={label} onDismiss={onClose} hasOwnGestures>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={toDate(mode, value)}
        timeZoneName={ZONE}
        locale={mode === 'time' ? timeLocale : undefined}
        accentColor={theme.accentText}
        onValueChange={(_event, date) => onChange(fromDate(mode, date))}
        style={styles.picker}
      />
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
