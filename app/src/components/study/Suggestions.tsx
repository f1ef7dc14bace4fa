import type { StudyAction, Suggestion } from '@certspar/core';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import type { ScreenProps } from '../../navigation/types';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';

interface Props {
  suggestions: Suggestion[];
  /** The weakest section. */
  sectionId: string | undefined;
}

export default function Suggestions({ suggestions, sectionId }: Props) {
  const { navigate } = useNavigation<ScreenProps<'Diagnosis'>['navigation']>();
  // The titles are the app's own, so that each row opens what it names whatever a model wrote.
  const rows: Record<StudyAction, ComponentProps<typeof ListRow>> = {
    section: {
      title: 'Section Practice',
      icon: 'layers',
      onPress: () => navigate('SectionPicker', { sectionId }),
    },
    review: { title: 'Review', icon: 'refresh', onPress: () => navigate('Review') },
    practice: { title: 'Practice', icon: 'play', onPress: () => navigate('Practice') },
    flashcards: { title: 'Flashcards', icon: 'albums', onPress: () => navigate('Flashcards') },
    battle: { title: 'Battle', icon: 'flash', onPress: () => navigate('BattleTab') },
    glossary: { title: 'Glossary', icon: 'book', onPress: () => navigate('Glossary') },
  };

  return (
    <RowGroup label="What to do next">
      {suggestions.map(({ action, text }) => (
        <ListRow key={action} {...rows[action]} detail={text} />
      ))}
    </RowGroup>
  );
}
