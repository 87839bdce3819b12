import { Text } from '@Components/Text';
import { useNavigation } from '@react-navigation/native';
import { deleteAccountWithPassword } from '@Store/actions/accountActions';
import { offerWipeAfterDeletion } from '@Store/actions/wipe';
import type { ReactNode } from 'react';

import type { Credentials } from '../../../../server/src/credentials';
import { CredentialsForm } from './CredentialsForm';

/** Finishes a deletion that had no live session to go on. */
export function DeletionForm({ email }: { email: string }): ReactNode {
  const navigation = useNavigation();

  async function submit(credentials: Credentials): Promise<void> {
    await deleteAccountWithPassword(credentials);
    if (navigation.isFocused()) navigation.goBack();
    await offerWipeAfterDeletion();
  }

  return (
    <CredentialsForm action="Delete account" isDestructive fixedEmail={email} onSubmit={submit}>
      <Text>Your session has ended. Enter the password for {email} to delete the account.</Text>
    </CredentialsForm>
  );
}
