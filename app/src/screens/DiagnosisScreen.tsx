import { weakestSection } from '@certspar/core';
import DataView from '../components/DataView';
import Screen from '../components/Screen';
import SectionBars from '../components/SectionBars';
import Suggestions from '../components/study/Suggestions';
import WeakestSectionCard from '../components/study/WeakestSectionCard';
import SyncNotice from '../components/SyncNotice';
import TopBar from '../components/TopBar';
import { useDiagnosis } from '../hooks/study/useDiagnosis';
import { useLearner } from '../hooks/useLearner';

export default function DiagnosisScreen() {
  const { targetCertName } = useLearner();
  const source = useDiagnosis();

  return (
    <Screen header={<TopBar leave="back" eyebrow={targetCertName} title="Diagnosis" />}>
      <DataView source={source}>
        {({ sections, suggestions }) => {
          const attempted = sections.filter(({ answered }) => answered > 0);
          return (
            <>
              <SyncNotice isCutOff={source.error !== null} />
              <WeakestSectionCard sections={sections} />
              <Suggestions suggestions={suggestions} sectionId={weakestSection(sections)?.id} />
              {attempted.length > 0 && <SectionBars sections={attempted} />}
            </>
          );
        }}
      </DataView>
    </Screen>
  );
}
