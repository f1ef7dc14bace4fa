import { useSocialSignIn } from '../../hooks/account/useSignIn';
import Button from '../Button';
import ErrorNotice from '../ErrorNotice';

/** A button for each sign-in provider that the server is set up for. */
export default function ProviderButtons() {
  const { providers, attempt } = useSocialSignIn();
  return (
    <>
      <ErrorNotice error={attempt.error} />
      {providers.map((provider) => (
        <Button
          key={provider.id}
          label={`Continue with ${provider.name}`}
          kind="secondary"
          icon="key"
          busy={attempt.isPending && attempt.variables.id === provider.id}
          onPress={() => attempt.mutate(provider)}
        />
      ))}
    </>
  );
}
