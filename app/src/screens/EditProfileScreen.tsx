import Screen from '../components/Screen';
import TopBar from '../components/TopBar';

export default function EditProfileScreen() {
  return <Screen header={<TopBar leave="back" title="EditProfile" />}>{null}</Screen>;
}
