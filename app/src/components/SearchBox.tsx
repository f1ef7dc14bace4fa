import TextBox, { type TextBoxProps } from './TextBox';

export default function SearchBox(props: TextBoxProps) {
  return (
    <TextBox
      icon="search"
      inputMode="search"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={100}
      {...props}
    />
  );
}
