import { METRICS, RADIUS, SPACE } from '@Constants/Theme';
import { themedStyles } from '@Hooks/useTheme';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text, type Tone } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  iconColor?: string;
  title: string;
  subtitle?: string;
  tone?: Tone;
  /** Without it the row only informs. */
  onPress?: () => void;
}

export function IconRow({ icon, iconColor, title, subtitle, tone, onPress }: Props): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      <Icon name={icon} tone={tone ?? 'accentText'} color={iconColor} />
      <View style={styles.words}>
        <Text variant="strong" tone={tone}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="detail" tone="muted">
            {subtitle}
          </Text>
        )}
      </View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-forward" tone="muted" size={METRICS.smallIcon} />
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  row: {
    minHeight: METRICS.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: theme.card,
  },
  words: { flex: 1, gap: SPACE.xxs },
}));
