import { codeSignInSchema, SIGN_IN_CODE } from '@certspar/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import AppText from '../components/AppText';
import Button from '../components/Button';
import ErrorNotice from '../components/ErrorNotice';
import FormText from '../components/FormText';
import Screen from '../components/Screen';
import TopBar from '../components/TopBar';
import { theme } from '../constants/theme';
import { useCodeResend, useCodeSignIn } from '../hooks/account/useSignIn';
import type { ScreenProps } from '../navigation/types';

export default function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>) {
  const { email } = route.params;
  const signIn = useCodeSignIn();
  const resend = useCodeResend(email);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeSignInSchema),
    defaultValues: { email, code: '' },
  });
  const submit = handleSubmit((values) => signIn.mutate(values));
  const isWaiting = resend.secondsLeft > 0;

  return (
    <Screen
      header={<TopBar leave="back" title="Check your e-mail" />}
      footer={<Button label="Continue" busy={signIn.isPending} onPress={submit} />}
    >
      <AppText tone="soft">
        We sent a code to <AppText variant="bodyStrong">{email}</AppText>. It works for{' '}
        {SIGN_IN_CODE.minutes} minutes.
      </AppText>
      <FormText
        control={control}
        name="code"
        label="Sign-in code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => submit()}
        style={styles.digits}
      />
      <ErrorNotice error={resend.error ?? signIn.error} />
      <Button
        label={isWaiting ? `Send again in ${resend.secondsLeft} s` : 'Send again'}
        kind="quiet"
        disabled={isWaiting}
        busy={resend.isPending}
        onPress={resend.send}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  digits: { ...theme.type.figure, letterSpacing: theme.space.sm, textAlign: 'center' },
});
