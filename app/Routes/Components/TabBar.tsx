import { Icon, type IconName } from '@Components/Icon';
import { Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { METRICS, RADIUS, SPACE } from '@Constants/Theme';
import { themedStyles, useTheme } from '@Hooks/useTheme';
import { firstFreeSlot } from '@Planner/editor/newSlot';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useClock } from '@Store/clockStore';
import { usePlanStore } from '@Store/planStore';
import { useView } from '@Store/viewStore';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { NOTCH_WIDTH, TabBarShape } from './TabBarShape';

const ICONS: Record<string, IconName> = {
  Clock: 'time-outline',
  Agenda: 'reorder-three-outline',
  Settings: 'settings-outline',
};
// VoiceOver has no trait for a tab.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
// The bar has a fixed height, as the system's own do.
const MAX_LABEL_SCALE = 1.4;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const theme = useTheme();

  const addEvent = (): void => {
    const { plan } = usePlanStore.getState();
    const span = firstFreeSlot(plan, useView.getState().day, useClock.getState().minute);
    navigation.navigate('Editor', { mode: 'new', span });
  };

  return (
    <View style={styles.bar}>
      <TabBarShape height={METRICS.tabBar + insets.bottom} />
      <View role="tablist" style={[styles.tabs, { marginBottom: insets.bottom }]}>
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? theme.onTabBar : theme.onTabBarMuted;
          return (
            <Touchable
              key={key}
              role={TAB_ROLE}
              aria-label={name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              {isSelected && <View style={styles.indicator} />}
              <Icon name={ICONS[name] ?? 'ellipse-outline'} color={color} />
              <Text
                variant="caption"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
                style={{ color }}
              >
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <Touchable aria-label="Add event" onPress={addEvent} style={styles.add}>
        <Icon name="add" tone="onAccent" size={SPACE.xxl} />
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  // The padding keeps the "+" inside the bar's bounds, where Android delivers touches.
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: METRICS.addButtonRise,
    pointerEvents: 'box-none',
  },
  tabs: { height: METRICS.tabBar, flexDirection: 'row', marginRight: NOTCH_WIDTH },
  tab: { flex: 1, alignItems: 'center', gap: SPACE.xxs },
  indicator: {
    position: 'absolute',
    top: 0,
    width: SPACE.xxl,
    height: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: theme.isDark ? theme.onTabBar : theme.messageAction,
  },
  add: {
    position: 'absolute',
    top: 0,
    right: (NOTCH_WIDTH - METRICS.addButton) / 2,
    width: METRICS.addButton,
    height: METRICS.addButton,
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: theme.accent,
    boxShadow: `0 2px 10px ${theme.glow}`,
  },
}));
