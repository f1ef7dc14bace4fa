import Screen from '../components/Screen';
import TopBar from '../components/TopBar';

export default function SectionPickerScreen() {
  return <Screen header={<TopBar leave="back" title="SectionPicker" />}>{null}</Screen>;
}
