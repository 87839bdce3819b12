import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { FormLayout } from '@Components/FormLayout';
import { Screen } from '@Components/Screen';
import { Section } from '@Components/Section';
import { Text } from '@Components/Text';
import { ThemeChoice } from '@Components/ThemeChoice';
import { SPACE } from '@Constants/Theme';
import type { StackScreenProps } from '@Routes/params';
import { areSettingsUnreadable, updateSettings } from '@Store/settingsStore';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClockChoice } from './Components/ClockChoice';

export function Setup({ navigation }: StackScreenProps<'Setup'>): ReactNode {
  const [hadUnreadableSettings] = useState(areSettingsUnreadable);
  return (
    <Screen testID="setup-screen">
      <FormLayout
        footer={
          <>
            <Button label="Continue as guest" onPress={() => updateSettings({ onboarded: true })} />
            <Button
              kind="link"
              label="Sign in / create account"
              onPress={() => navigation.navigate('Account')}
            />
          </>
        }
      >
        <View style={styles.welcome}>
          <Text role="heading" variant="display">
            Your day, around the clock
          </Text>
          <Text tone="muted">
            Tap the dial to plan, and drag to move things. It works offline, and uploads nothing.
          </Text>
        </View>
        {hadUnreadableSettings && (
          <Banner message="Your settings couldn't be read, so they are set aside. Your events are not affected." />
        )}
        <Section title="Choose your clock">
          <ClockChoice />
        </Section>
        <ThemeChoice />
      </FormLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: { gap: SPACE.sm, paddingTop: SPACE.lg, paddingBottom: SPACE.sm },
});
