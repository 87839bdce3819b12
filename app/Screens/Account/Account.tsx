import { Banner } from '@Components/Banner';
import { Screen } from '@Components/Screen';
import { METRICS } from '@Constants/Theme';
import type { StackScreenProps } from '@Routes/params';
import { NOT_SET_UP, serviceUrl } from '@Services/authApi';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeletionForm } from './Components/DeletionForm';
import { SignInForm } from './Components/SignInForm';

export function Account({ navigation, route }: StackScreenProps<'Account'>): ReactNode {
  const deleting = route.params?.deleting;
  const form = deleting ? <DeletionForm email={deleting.email} /> : <SignInForm />;
  return (
    <Screen
      testID="account-screen"
      title={deleting ? 'Delete account' : 'Account'}
      onBack={() => navigation.goBack()}
    >
      {serviceUrl() ? (
        form
      ) : (
        <View style={styles.notice}>
          <Banner message={`${NOT_SET_UP} The planner works in full without an account.`} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ notice: { padding: METRICS.gutter } });
