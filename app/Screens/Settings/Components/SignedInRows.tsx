import { IconRow } from '@Components/IconRow';
import { useNavigation } from '@react-navigation/native';
import { showFailure, showNotice } from '@Services/messages';
import { deleteAccount, signOut } from '@Store/actions/accountActions';
import { offerWipeAfterDeletion } from '@Store/actions/wipe';
import { confirm } from '@Store/promptStore';
import { type ReactNode, useState } from 'react';

interface Props {
  userId: string;
  email: string;
}

async function signOutAndSaySo(): Promise<void> {
  await signOut();
  showNotice('Signed out. Your plan is still on this device.');
}

export function SignedInRows({ userId, email }: Props): ReactNode {
  const navigation = useNavigation();
  const [isDeleting, setIsDeleting] = useState(false);

  async function confirmAndDeleteAccount(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete your account?',
      message: `${email} will be removed for good. You then choose whether to keep the plan on this device.`,
      action: 'Delete account',
      erases: true,
    });
    if (!isConfirmed) return;
    setIsDeleting(true);
    try {
      if ((await deleteAccount(userId)) === 'deleted') await offerWipeAfterDeletion();
      else navigation.navigate('Account', { deleting: { email } });
    } catch (error) {
      showFailure(error);
    }
    setIsDeleting(false);
  }

  if (isDeleting) return <IconRow icon="hourglass-outline" title="Deleting…" subtitle={email} />;
  return (
    <>
      <IconRow
        icon="log-out-outline"
        title="Sign out"
        subtitle={`Signed in as ${email}`}
        onPress={signOutAndSaySo}
      />
      <IconRow
        icon="person-remove-outline"
        tone="error"
        title="Delete account"
        subtitle="Your plan can stay on this device"
        onPress={confirmAndDeleteAccount}
      />
    </>
  );
}
