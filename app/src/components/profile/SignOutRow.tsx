import { useAccountStore } from '../../store/useAccountStore';
import ListRow from '../ListRow';

export default function SignOutRow() {
  const signOut = useAccountStore((account) => account.signOut);
  return <ListRow icon="log-out" title="Sign out" onPress={signOut} />;
}
