import { type Choice, ChoiceChips } from '@Components/ChoiceChips';
import { Text } from '@Components/Text';
import { useNavigation } from '@react-navigation/native';
import { showNotice } from '@Services/messages';
import { useAccount } from '@Store/accountStore';
import { createAccount, signIn } from '@Store/actions/accountActions';
import { updateSettings, useSettings } from '@Store/settingsStore';
import { type ReactNode, useState } from 'react';

import type { Credentials } from '../../../../server/src/credentials';
import { CredentialsForm } from './CredentialsForm';

const IS_NEW_CHOICES: Choice<boolean>[] = [
  { value: false, label: 'Sign in' },
  { value: true, label: 'Create account' },
];

export function SignInForm(): ReactNode {
  const navigation = useNavigation();
  const [isNew, setIsNew] = useState(false);

  async function submit(credentials: Credentials): Promise<void> {
    const isSignedIn = await (isNew ? createAccount : signIn)(credentials);
    if (!isSignedIn) return;
    showNotice(`Signed in as ${useAccount.getState().email}`);
    // The user may have gone back while the service was answering.
    if (!navigation.isFocused()) return;
    if (useSettings.getState().onboarded) navigation.goBack();
    else updateSettings({ onboarded: true });
  }

  return (
    <CredentialsForm
      action={isNew ? 'Create account' : 'Sign in'}
      isNewPassword={isNew}
      onSubmit={submit}
    >
      <ChoiceChips
        label="Sign in or create an account"
        choices={IS_NEW_CHOICES}
        value={isNew}
        onChange={setIsNew}
      />
      <Text tone="muted">
        An account is optional. The app never uploads your plan, with or without one.
      </Text>
    </CredentialsForm>
  );
}
