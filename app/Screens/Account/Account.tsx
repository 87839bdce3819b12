import { Screen } from '@Components/Screen';
import type { StackScreenProps } from '@Routes/params';
import type { ReactNode } from 'react';

import { DeletionForm } from './Components/DeletionForm';
import { SignInForm } from './Components/SignInForm';

export function Account({ navigation, route }: StackScreenProps<'Account'>): ReactNode {
  const deleting = route.params?.deleting;
  return (
    <Screen
      testID="account-screen"
      title={deleting ? 'Delete account' : 'Account'}
      onBack={() => navigation.goBack()}
    >
      {deleting ? <DeletionForm email={deleting.email} /> : <SignInForm />}
    </Screen>
  );
}
