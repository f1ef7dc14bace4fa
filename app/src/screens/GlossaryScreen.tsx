import Screen from '../components/Screen';
import TopBar from '../components/TopBar';

export default function GlossaryScreen() {
  return <Screen header={<TopBar leave="back" title="Glossary" />}>{null}</Screen>;
}
