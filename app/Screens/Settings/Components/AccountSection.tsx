import { IconRow } from '@Components/IconRow';
import { Section } from '@Components/Section';
import { useNavigation } from '@react-navigation/native';
import { useAccount } from '@Store/accountStore';
import { confirmAndWipe } from '@Store/actions/wipe';
import type { ReactNode } from 'react';

import { SignedInRows } from './SignedInRows';

export function AccountSection(): ReactNode {
  const navigation = useNavigation();
  const account = useAccount();
  return (
    <Section title="Account and data">
      {account.isGuest ? (
        <IconRow
          icon="person-outline"
          title="Sign in / create account"
          subtitle="You are planning as a guest"
          onPress={() => navigation.navigate('Account')}
        />
      ) : (
        <SignedInRows userId={account.userId} email={account.email} />
      )}
      <IconRow
        icon="trash-outline"
        tone="error"
        title="Wipe local data"
        subtitle="Erase everything on this device"
        onPress={confirmAndWipe}
      />
    </Section>
  );
}
