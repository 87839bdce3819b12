import { Icon, type IconName } from '@Components/Icon';
import { Text, type Tone } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { METRICS, RADIUS, SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface Props {
  onDelete: () => void;
  onDuplicate: () => void;
  onEdit: () => void;
}

// Like the tab bar, this stays one low row, since the undo message floats just above that height.
const MAX_LABEL_SCALE = 1.8;

export function ActionBar({ onDelete, onDuplicate, onEdit }: Props): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();

  const action = (label: string, icon: IconName, tone: Tone, onPress: () => void): ReactNode => (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.action, tone === 'onAccent' && styles.main]}
    >
      <Icon name={icon} tone={tone} />
      <Text variant="caption" tone={tone} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {label}
      </Text>
    </Touchable>
  );

  return (
    <View style={[styles.bar, { paddingBottom: bottom + SPACE.md }]}>
      {action('Delete', 'trash-outline', 'error', onDelete)}
      {action('Duplicate', 'copy-outline', 'text', onDuplicate)}
      {action('Edit', 'create-outline', 'onAccent', onEdit)}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  bar: {
    flexDirection: 'row',
    gap: SPACE.sm,
    paddingHorizontal: METRICS.gutter,
    paddingTop: SPACE.sm,
  },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
    backgroundColor: theme.card,
  },
  main: { flexGrow: 2, backgroundColor: theme.accent },
}));
