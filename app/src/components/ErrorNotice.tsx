import Button from './Button';
import Notice from './Notice';

interface Props {
  error: Error | null;
  onRetry?(): void;
}

export default function ErrorNotice({ error, onRetry }: Props) {
  if (!error?.message) return null;
  const retry = onRetry && <Button label="Try again" kind="quiet" compact onPress={onRetry} />;
  return <Notice hue="wrong" message={error.message} action={retry} />;
}
