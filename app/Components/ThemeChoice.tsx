import { type Settings, updateSettings, useSettings } from '@Store/settingsStore';
import type { ReactNode } from 'react';

import { type Choice, ChoiceChips } from './ChoiceChips';
import { Section } from './Section';

const THEME_CHOICES: Choice<Settings['theme']>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function ThemeChoice(): ReactNode {
  return (
    <Section title="Theme">
      <ChoiceChips
        label="Theme"
        choices={THEME_CHOICES}
        value={useSettings((settings) => settings.theme)}
        onChange={(theme) => updateSettings({ theme })}
      />
    </Section>
  );
}
