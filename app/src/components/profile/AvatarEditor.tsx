import { useAvatar } from '../../hooks/community/useAvatar';
import { useLearner } from '../../hooks/useLearner';
import Avatar from '../Avatar';
import Button from '../Button';
import ErrorNotice from '../ErrorNotice';
import Row from '../Row';
import Stack from '../Stack';

/** The learner's avatar, with the buttons that change it. A change is saved at once. */
export default function AvatarEditor() {
  const learner = useLearner();
  const { change, underWay, error } = useAvatar();
  const hasPhoto = learner.avatarUrl !== null;

  return (
    <Stack gap="md">
      <Stack gap="md" align="center">
        <Avatar person={learner} size={88} hue="accent" />
        <Row wrap justify="center">
          <Button
            label={hasPhoto ? 'Change photo' : 'Add photo'}
            kind="tinted"
            icon="image"
            compact
            busy={underWay === 'choose'}
            disabled={underWay === 'remove'}
            onPress={() => change('choose')}
          />
          {hasPhoto && (
            <Button
              label="Remove photo"
              kind="quiet"
              compact
              busy={underWay === 'remove'}
              disabled={underWay === 'choose'}
              onPress={() => change('remove')}
            />
          )}
        </Row>
      </Stack>
      <ErrorNotice error={error} />
    </Stack>
  );
}
