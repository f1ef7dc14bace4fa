import { matchingTerms } from '@certspar/core';
import { useState } from 'react';
import AppText from '../components/AppText';
import Card from '../components/Card';
import PagedList from '../components/PagedList';
import Screen from '../components/Screen';
import SearchBox from '../components/SearchBox';
import Stack from '../components/Stack';
import StateMessage from '../components/StateMessage';
import GlossaryView from '../components/study/GlossaryView';
import TopBar from '../components/TopBar';
import { useGlossary } from '../hooks/study/useGlossary';
import { useLearner } from '../hooks/useLearner';

export default function GlossaryScreen() {
  const { targetCertName } = useLearner();
  const source = useGlossary();
  const [query, setQuery] = useState('');

  const header = (
    <>
      <TopBar leave="back" eyebrow={targetCertName} title="Glossary" />
      <SearchBox
        label="Search terms"
        placeholder="Search terms"
        value={query}
        onChangeText={setQuery}
      />
    </>
  );

  return (
    <Screen scrolls={false} header={header}>
      <GlossaryView source={source}>
        {(terms) => (
          <PagedList
            // A new search starts from the top, where its best match is.
            key={query}
            source={{ ...source, data: matchingTerms(terms, query) }}
            renderItem={({ term, definition }) => (
              <Card>
                <Stack gap="xs">
                  <AppText variant="heading" role="heading">
                    {term}
                  </AppText>
                  <AppText tone="soft">{definition}</AppText>
                </Stack>
              </Card>
            )}
            empty={
              <StateMessage
                icon="search"
                title="No term matches"
                detail="Try fewer words, or another spelling."
              />
            }
          />
        )}
      </GlossaryView>
    </Screen>
  );
}
