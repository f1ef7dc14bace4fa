import { useNavigation } from '@react-navigation/native';
import type { RootRoutes } from '../../navigation/types';
import Button from '../Button';

export default function AskAiButton(about: RootRoutes['AskAi']) {
  const navigation = useNavigation();
  return (
    <Button
      label="Ask AI"
      kind="secondary"
      icon="sparkles"
      flex={3}
      onPress={() => navigation.navigate('AskAi', { ...about })}
    />
  );
}
