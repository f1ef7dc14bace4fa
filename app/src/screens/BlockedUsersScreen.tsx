import Avatar from '../components/Avatar';
import Button from '../components/Button';
import ErrorNotice from '../components/ErrorNotice';
import OfflineNotice from '../components/OfflineNotice';
import PagedList from '../components/PagedList';
import RowCard from '../components/RowCard';
import Screen from '../components/Screen';
import StateMessage from '../components/StateMessage';
import TopBar from '../components/TopBar';
import { useBlockedUsers } from '../hooks/community/useBlockedUsers';

export default function BlockedUsersScreen() {
  const { people, unblock, unblockingId, error } = useBlockedUsers();
  return (
    <Screen
      scrolls={false}
      header={
        <>
          <TopBar title="Blocked users" leave="back" />
          <OfflineNotice consequence="Unblocking needs a connection." />
          <ErrorNotice error={error} />
        </>
      }
    >
      <PagedList
        source={people}
        renderItem={(person) => (
          <RowCard
            title={person.displayName}
            leading={<Avatar person={person} />}
            trailing={
              <Button
                label="Unblock"
                kind="tinted"
                compact
                busy={person.id === unblockingId}
                onPress={() => unblock(person)}
              />
            }
          />
        )}
        empty={
          <StateMessage
            icon="shield-checkmark"
            title="Nobody is blocked"
            detail="To block someone, tap their name in Community. You won't see their posts or messages, or meet them in a battle."
          />
        }
      />
    </Screen>
  );
}
