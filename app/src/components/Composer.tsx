import { countCharacters } from '@certspar/core';
import { StyleSheet } from 'react-native';
import { theme } from '../constants/theme';
import CharacterCount from './CharacterCount';
import IconButton from './IconButton';
import Row from './Row';
import Stack from './Stack';
import TextBox from './TextBox';

interface Props {
  /** Spoken, and shown while the box is empty. */
  label: string;
  text: string;
  /** In code points. Longer text stays in the box, and cannot be sent. */
  limit: number;
  onChangeText(text: string): void;
  onSend(): void;
  /** Holds back sending, as when offline or busy. Typing goes on. */
  disabled?: boolean;
}

/** A text box with its Send button, for a screen's footer. */
export default function Composer({ label, text, limit, onChangeText, onSend, disabled }: Props) {
  const count = countCharacters(text);
  return (
    <Stack gap="xs">
      {count > 0 && <CharacterCount text={text} limit={limit} />}
      <Row align="flex-end">
        <Stack grow>
          <TextBox
            multiline
            label={label}
            placeholder={label}
            value={text}
            onChangeText={onChangeText}
            invalid={count > limit}
            style={styles.input}
          />
        </Stack>
        <Stack justify="center" style={styles.send}>
          <IconButton
            icon="arrow-up"
            label="Send"
            kind="primary"
            disabled={disabled || count === 0 || count > limit}
            onPress={onSend}
          />
        </Stack>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 132, alignSelf: 'center' },
  send: { height: theme.size.control },
});
