import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { FormLayout } from '@Components/FormLayout';
import { TextField } from '@Components/TextField';
import { useNavigation } from '@react-navigation/native';
import { hideNotice, messageOf, showFailure } from '@Services/messages';
import { type ReactNode, useEffect } from 'react';
import { Controller, useForm } from 'react-hook-form';

import {
  type Credentials,
  emailProblem,
  newPasswordProblem,
  passwordProblem,
} from '../../../../server/src/credentials';
import { PasswordField } from './PasswordField';

interface Props {
  /** The button's label. */
  action: string;
  isDestructive?: boolean;
  isNewPassword?: boolean;
  /** Asks for the password alone. */
  fixedEmail?: string;
  /** If it rejects, the form shows why and keeps what was typed. */
  onSubmit: (credentials: Credentials) => Promise<void>;
  /** Shown above the fields. */
  children: ReactNode;
}

export function CredentialsForm({
  action,
  isDestructive,
  isNewPassword = false,
  fixedEmail,
  onSubmit,
  children,
}: Props): ReactNode {
  const navigation = useNavigation();
  const { control, handleSubmit, setError, clearErrors, setFocus, formState } =
    useForm<Credentials>({ defaultValues: { email: fixedEmail ?? '', password: '' } });
  const failure = formState.errors.root?.message;

  // What was wrong for signing in says nothing about creating an account.
  useEffect(() => clearErrors(), [action, clearErrors]);

  async function send(credentials: Credentials): Promise<void> {
    // An earlier message would cover the place where a failure is shown.
    hideNotice();
    try {
      await onSubmit(credentials);
    } catch (error) {
      if (navigation.isFocused()) setError('root', { message: messageOf(error) });
      else showFailure(error);
    }
  }

  function submit(): void {
    if (!formState.isSubmitting) void handleSubmit(send)();
  }

  const footer = (
    <>
      {failure !== undefined && <Banner tone="error" message={failure} />}
      <Button
        kind={isDestructive ? 'destructive' : 'primary'}
        label={action}
        isBusy={formState.isSubmitting}
        onPress={submit}
      />
    </>
  );

  return (
    <FormLayout footer={footer}>
      {children}
      {fixedEmail === undefined && (
        <Controller
          control={control}
          name="email"
          rules={{ validate: emailProblem }}
          render={({ field: { ref, value, onChange }, fieldState }) => (
            <TextField
              ref={ref}
              label="Email"
              value={value}
              onChangeText={onChange}
              error={fieldState.error?.message}
              keyboardType="email-address"
              autoComplete="email"
              textContentType="username"
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => setFocus('password')}
            />
          )}
        />
      )}
      <Controller
        control={control}
        name="password"
        rules={{ validate: isNewPassword ? newPasswordProblem : passwordProblem }}
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <PasswordField
            ref={ref}
            isNew={isNewPassword}
            value={value}
            onChangeText={onChange}
            error={fieldState.error?.message}
            onSubmitEditing={submit}
          />
        )}
      />
    </FormLayout>
  );
}
