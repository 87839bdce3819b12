import { Button } from '@Components/Button';
import { Text, type Tone } from '@Components/Text';
import { METRICS, SPACE } from '@Constants/Theme';
import type { NoticeAction } from '@Services/messages';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

interface Props {
  testID: string;
  text: string;
  tone?: Tone;
  action?: NoticeAction;
}

/** A remark, with what can be done about it. It is as high without an action, so nothing jumps. */
export function NoteLine({ testID, text, tone = 'muted', action }: Props): ReactNode {
  // Only a browser has live text.
  useEffect(() => {
    if (tone === 'warning') AccessibilityInfo.announceForAccessibility(text);
  }, [tone, text]);

  return (
    <View testID={testID} style={styles.line}>
      <Text aria-live="polite" variant="detail" tone={tone} style={styles.text}>
        {text}
      </Text>
      {action && <Button key={action.label} kind="link" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: METRICS.touch, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  text: { flex: 1 },
  action: { maxWidth: '45%' },
});
