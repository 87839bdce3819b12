import { METRICS, RADIUS, SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';
import { formatLongDate, formatTime } from '@Planner/text/format';
import { useToday } from '@Store/clockStore';
import { useClockFormat } from '@Store/settingsStore';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DateTimeButton } from './DateTimeButton';
import { Field } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  mode: 'date' | 'time';
  value: number;
  onChange: (value: number) => void;
  error?: string;
  /** For an error that is shown elsewhere. */
  isInvalid?: boolean;
}

/** A date or a time that looks like a text field and opens the system's picker. */
export function PickerField({
  error,
  isInvalid = error !== undefined,
  ...props
}: Props): ReactNode {
  const { label, mode, value } = props;
  const styles = useStyles();
  const today = useToday();
  const format = useClockFormat();
  const text = mode === 'date' ? formatLongDate(value, today) : formatTime(value, format);
  return (
    <Field label={label} error={error}>
      <DateTimeButton {...props} valueText={text} style={[styles.box, isInvalid && styles.invalid]}>
        <View style={styles.row}>
          <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} tone="muted" />
          <Text style={styles.value}>{text}</Text>
        </View>
      </DateTimeButton>
    </Field>
  );
}

const useStyles = themedStyles((theme) => ({
  box: {
    minHeight: METRICS.button,
    padding: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.card,
    backgroundColor: theme.card,
  },
  invalid: { borderColor: theme.error },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  value: { flexShrink: 1 },
}));
