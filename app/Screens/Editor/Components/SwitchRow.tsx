import { Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { SPACE } from '@Constants/Theme';
import { TintContext, useTheme } from '@Hooks/useTheme';
import { memo, type ReactNode, use } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The system's switch, with its label as part of the target. */
export const SwitchRow = memo(function SwitchRow({ label, value, onChange }: Props): ReactNode {
  const theme = useTheme();
  return (
    <View>
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.words}
      >
        <Text aria-hidden>{label}</Text>
      </Touchable>
      <View style={styles.control}>
        <Switch
          accessible
          accessibilityLabel={label}
          value={value}
          onValueChange={onChange}
          trackColor={{
            false: theme.hairline,
            true: (value ? use(TintContext) : undefined) ?? theme.accent,
          }}
          thumbColor={theme.onTabBar}
          // The browser's switch has a second name for this.
          {...{ activeThumbColor: theme.onTabBar }}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  words: { paddingRight: SPACE.xxl * 2 },
  control: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
