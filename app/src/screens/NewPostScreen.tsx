import { COMMUNITY_TEXT_LIMITS, countCharacters } from '@certspar/core';
import { StyleSheet } from 'react-native';
import Button from '../components/Button';
import CharacterCount from '../components/CharacterCount';
import PostPhoto from '../components/community/PostPhoto';
import ErrorNotice from '../components/ErrorNotice';
import Field from '../components/Field';
import Notice from '../components/Notice';
import OfflineNotice from '../components/OfflineNotice';
import Screen from '../components/Screen';
import TextBox from '../components/TextBox';
import TopBar from '../components/TopBar';
import { useNewPost } from '../hooks/community/useNewPost';
import { useLeave } from '../hooks/useLeave';
import { useOnline } from '../hooks/useOnline';

const LIMIT = COMMUNITY_TEXT_LIMITS.post;

export default function NewPostScreen() {
  const { draft, photo, attachPhoto, removePhoto, isAttaching, isPhotoDenied, photoError } =
    useNewPost();
  const leave = useLeave();
  const isOnline = useOnline();
  const count = countCharacters(draft.text);

  return (
    <Screen
      header={
        <>
          <TopBar title="New post" leave="close" />
          <OfflineNotice consequence="What you type is kept." />
        </>
      }
      footer={
        <>
          <ErrorNotice error={draft.error} />
          <CharacterCount text={draft.text} limit={LIMIT} />
          <Button
            label="Post"
            busy={draft.isSending}
            disabled={count === 0 || count > LIMIT || isAttaching || !isOnline}
            onPress={() => draft.send(leave)}
          />
        </>
      }
    >
      <Field label="Your post">
        <TextBox
          label="Your post"
          placeholder="Share a tip, a question or your progress"
          multiline
          autoFocus
          readOnly={draft.isSending}
          value={draft.text}
          onChangeText={draft.setText}
          invalid={count > LIMIT}
          style={styles.text}
        />
      </Field>
      <Button
        label={photo ? 'Remove photo' : 'Add photo'}
        icon={photo ? 'close' : 'image'}
        kind="secondary"
        busy={isAttaching}
        disabled={draft.isSending}
        onPress={photo ? removePhoto : attachPhoto}
      />
      {photo && (
        <PostPhoto uri={photo.uri} aspect={photo.width / photo.height} label="Attached photo" />
      )}
      {isPhotoDenied && (
        <Notice
          hue="caution"
          message="Photo access is off, so this post will be text only. You can allow it in your phone's settings."
        />
      )}
      <ErrorNotice error={photoError} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: 140 },
});
