import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';

interface Props {
  uri: string;
  /** Width over height. */
  aspect: number;
  label: string;
}

const TALLEST = 3 / 4;
const WIDEST = 3;

/** The whole photo. A very tall or wide one is framed, so that it cannot take over the list. */
export default function PostPhoto({ uri, aspect, label }: Props) {
  const aspectRatio = Math.min(WIDEST, Math.max(TALLEST, aspect));
  return (
    <Image
      accessible
      accessibilityLabel={label}
      source={uri}
      contentFit="contain"
      style={[styles.photo, { aspectRatio }]}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', borderRadius: theme.radius.control, backgroundColor: theme.colors.inset },
});
