import Screen from '../components/Screen';
import TopBar from '../components/TopBar';

export default function DiagnosisScreen() {
  return <Screen header={<TopBar leave="back" title="Diagnosis" />}>{null}</Screen>;
}
