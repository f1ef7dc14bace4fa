import { useState } from 'react';
import Button from '../components/Button';
import DataView from '../components/DataView';
import Footnote from '../components/Footnote';
import OfflineNotice from '../components/OfflineNotice';
import LimitNotice from '../components/practice/LimitNotice';
import SectionOption from '../components/practice/SectionOption';
import Screen from '../components/Screen';
import Stack from '../components/Stack';
import TopBar from '../components/TopBar';
import { useSectionChoices, type SectionChoice } from '../hooks/practice/useSectionChoices';
import { useLearner } from '../hooks/useLearner';
import type { ScreenProps } from '../navigation/types';
import { counted } from '../utils/wording';

function startLabel(section: SectionChoice | undefined): string {
  if (!section) return 'Choose a section';
  if (section.isUnfinished) return `Resume ${section.name}`;
  return section.setSize === 0
    ? 'Needs connection'
    : `Start ${counted(section.setSize, 'question')}`;
}

export default function SectionPickerScreen({ navigation, route }: ScreenProps<'SectionPicker'>) {
  const { targetCertName } = useLearner();
  const source = useSectionChoices();
  const [chosenId, setChosenId] = useState(route.params?.sectionId);
  const { sections = [], limit, isLastOfWeek } = source.data ?? {};
  const unfinished = sections.find(({ isUnfinished }) => isUnfinished);
  const chosen = (!limit && sections.find(({ id }) => id === chosenId)) || unfinished;

  const footer = source.data && (!limit || chosen) && (
    <>
      {isLastOfWeek && !chosen?.isUnfinished && (
        <Footnote>Starting uses this week&apos;s one Section Practice</Footnote>
      )}
      <Button
        label={startLabel(chosen)}
        disabled={!chosen || (chosen.setSize === 0 && !chosen.isUnfinished)}
        onPress={() => navigation.replace('Practice', { sectionId: chosen?.id })}
      />
    </>
  );

  return (
    <Screen
      header={<TopBar leave="back" eyebrow={targetCertName} title="Section Practice" />}
      footer={footer}
    >
      <DataView source={source}>
        {() =>
          limit ? (
            <LimitNotice limit={limit} />
          ) : (
            <>
              <OfflineNotice consequence="Sets come from the questions saved on this device." />
              <Stack gap="md" role="radiogroup" aria-label="Sections">
                {sections.map((section) => (
                  <SectionOption
                    key={section.id}
                    section={section}
                    isChosen={section === chosen}
                    onChoose={() => setChosenId(section.id)}
                  />
                ))}
              </Stack>
            </>
          )
        }
      </DataView>
    </Screen>
  );
}
