import { challengeRefSchema } from '@certspar/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useChallengeLookup } from '../../hooks/battle/useChallenge';
import Button from '../Button';
import FormText from '../FormText';
import Sheet from '../Sheet';

interface Props {
  onFound(code: string): void;
  onClose(): void;
}

export default function CodeSheet({ onFound, onClose }: Props) {
  const lookup = useChallengeLookup();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(challengeRefSchema),
    defaultValues: { code: '' },
  });
  const submit = handleSubmit(({ code }) =>
    lookup.mutate(code, {
      onError: ({ message }) => setError('code', { message }),
      onSuccess() {
        onClose();
        onFound(code);
      },
    }),
  );

  return (
    <Sheet title="Enter a friend's code" onClose={onClose}>
      <FormText
        control={control}
        name="code"
        label="Challenge code"
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={() => submit()}
      />
      <Button label="Find challenge" busy={lookup.isPending} onPress={submit} />
    </Sheet>
  );
}
