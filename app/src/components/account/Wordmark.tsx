import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import icon from '../../../assets/icon.png';
import { theme } from '../../constants/theme';
import AppText from '../AppText';
import Row from '../Row';

export default function Wordmark() {
  return (
    <Row gap="xs" grow>
      <Image source={icon} alt="" aria-hidden style={styles.mark} />
      <AppText variant="figure">Certspar</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  mark: { width: theme.size.touch, height: theme.size.touch, marginLeft: -theme.space.xs },
});
