import { type Choice, ChoiceChips } from '@Components/ChoiceChips';
import { IconRow } from '@Components/IconRow';
import { Screen } from '@Components/Screen';
import { Section } from '@Components/Section';
import { ThemeChoice } from '@Components/ThemeChoice';
import { METRICS, SPACE } from '@Constants/Theme';
import { useTabBarClearance } from '@Hooks/useTabBarClearance';
import type { ClockFormat } from '@Planner/text/format';
import type { TabScreenProps } from '@Routes/params';
import { updateSettings, useClockFormat } from '@Store/settingsStore';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { AccountSection } from './Components/AccountSection';
import { CalendarFileSection } from './Components/CalendarFileSection';
import { ReminderSection } from './Components/ReminderSection';
import { SetAsideRow } from './Components/SetAsideRow';

const CLOCK_CHOICES: Choice<ClockFormat>[] = [
  { value: '12', label: '12-hour' },
  { value: '24', label: '24-hour' },
];

export function Settings({ navigation }: TabScreenProps<'Settings'>): ReactNode {
  const paddingBottom = useTabBarClearance();
  return (
    <Screen testID="settings-screen" title="Settings">
      <KeyboardAwareScrollView
        bottomOffset={SPACE.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <Section title="Clock">
          <ChoiceChips
            label="Clock format"
            choices={CLOCK_CHOICES}
            value={useClockFormat()}
            onChange={(clockFormat) => updateSettings({ clockFormat })}
          />
        </Section>
        <ThemeChoice />
        <IconRow
          icon="pricetags-outline"
          title="Categories"
          subtitle="Names and colours for your events"
          onPress={() => navigation.navigate('Categories')}
        />
        <ReminderSection />
        <CalendarFileSection />
        <SetAsideRow />
        <AccountSection />
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.xl, padding: METRICS.gutter } });
