import { useInvitations } from '../../hooks/battle/useSearch';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Button from '../Button';
import Card from '../Card';
import ErrorNotice from '../ErrorNotice';
import Row from '../Row';
import Stack from '../Stack';

/** Whoever has waited longest to play the learner, if anyone. */
export default function InvitationCard() {
  const { invitations, accept, decline } = useInvitations();
  const [invitation] = invitations;
  if (!invitation) return null;
  return (
    <Card>
      <Row gap="md" role="status">
        <Avatar person={invitation.from} hue="opponent" />
        <Stack grow>
          <AppText variant="heading">{invitation.from.displayName} wants to battle</AppText>
          <AppText variant="small" tone="soft" numberOfLines={1}>
            Unrated · {invitation.certName}
          </AppText>
        </Stack>
      </Row>
      <ErrorNotice error={decline.error} />
      <Row>
        <Button
          compact
          flex={1}
          kind="secondary"
          label="Not now"
          busy={decline.isPending}
          onPress={() => decline.mutate(invitation)}
        />
        <Button compact flex={1} icon="flash" label="Accept" onPress={() => accept(invitation)} />
      </Row>
    </Card>
  );
}
