import { StyleSheet, View } from 'react-native';
import { theme, type Hue } from '../constants/theme';
import Icon, { type IconName } from './Icon';

interface Props {
  icon: IconName;
  hue?: Hue;
  size?: number;
}

export default function IconTile({ icon, hue = 'accent', size = theme.size.touch }: Props) {
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: theme.washes[hue] }]}>
      <Icon name={icon} size={size / 2} tone={hue} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: theme.radius.control },
});
