import { Button } from '@Components/Button';
import { Text } from '@Components/Text';
import { TextField } from '@Components/TextField';
import { SPACE } from '@Constants/Theme';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PASSWORD_LENGTH } from '../../../../server/src/credentials';

interface Props extends Omit<ComponentProps<typeof TextField>, 'label'> {
  isNew: boolean;
}

export function PasswordField({ isNew, ...props }: Props): ReactNode {
  const [isShown, setIsShown] = useState(false);
  return (
    <View style={styles.field}>
      <TextField
        {...props}
        label="Password"
        secureTextEntry={!isShown}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
      />
      {isNew && props.error === undefined && (
        <Text variant="detail" tone="muted">
          Use at least {PASSWORD_LENGTH.min} characters, and keep it safe: it cannot be reset.
        </Text>
      )}
      <Button
        kind="link"
        icon={isShown ? 'eye-off-outline' : 'eye-outline'}
        label={isShown ? 'Hide password' : 'Show password'}
        onPress={() => setIsShown(!isShown)}
        style={styles.toggle}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACE.xs }, toggle: { alignSelf: 'flex-start' } });
