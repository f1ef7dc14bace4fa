import { codeRequestSchema, SIGN_IN_CODE } from '@certspar/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import ProviderButtons from '../components/account/ProviderButtons';
import AppText from '../components/AppText';
import Button from '../components/Button';
import ErrorNotice from '../components/ErrorNotice';
import FormText from '../components/FormText';
import Notice from '../components/Notice';
import Screen from '../components/Screen';
import TopBar from '../components/TopBar';
import { useCodeRequest } from '../hooks/account/useSignIn';
import type { ScreenProps } from '../navigation/types';
import { useAccountStore } from '../store/useAccountStore';

/** Signing up and signing in are one step: the code proves the address either way. */
export default function SignInScreen({ navigation, route }: ScreenProps<'SignIn' | 'SignUp'>) {
  const hasExpired = useAccountStore((account) => account.hasExpired);
  const request = useCodeRequest();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: '' },
  });
  const send = handleSubmit(({ email }) =>
    request.mutate(email, { onSuccess: () => navigation.navigate('SignInCode', { email }) }),
  );

  return (
    <Screen
      header={<TopBar leave="back" title={route.name === 'SignUp' ? 'Sign up' : 'Sign in'} />}
    >
      {hasExpired && (
        <Notice message="Please sign in again. Answers on this device are safe and will sync." />
      )}
      <AppText tone="soft">
        {`We'll e-mail you a ${SIGN_IN_CODE.digits}-digit code. There is no password to remember.`}
      </AppText>
      <FormText
        control={control}
        name="email"
        label="E-mail"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => send()}
      />
      <ErrorNotice error={request.error} />
      <Button label="Send code" busy={request.isPending} onPress={send} />
      <ProviderButtons />
    </Screen>
  );
}
