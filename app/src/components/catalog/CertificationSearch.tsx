import type { Certification } from '@certspar/core';
import type { ReactNode } from 'react';
import { useCertificationSearch } from '../../hooks/catalog/useCertificationSearch';
import GroupLabel from '../GroupLabel';
import PagedList from '../PagedList';
import RowCard from '../RowCard';
import SearchBox from '../SearchBox';
import Stack from '../Stack';
import StateMessage from '../StateMessage';

interface Props {
  query: string;
  onChangeQuery(query: string): void;
  onChoose(certification: Certification): void;
  /** Scrolls above the suggestions. */
  children?: ReactNode;
}

/** The code and version tell two editions of one exam apart. */
function describe({ issuer, code, syllabusVersion }: Certification): string {
  const isCodeInVersion = code !== null && syllabusVersion?.includes(code);
  return [issuer, !isCodeInVersion && code, syllabusVersion].filter(Boolean).join(' · ');
}

export default function CertificationSearch({ query, onChangeQuery, onChoose, children }: Props) {
  const results = useCertificationSearch(query);
  const suggestionsHeader = (
    <Stack gap="md">
      {children}
      {results.data && <GroupLabel>Suggested</GroupLabel>}
    </Stack>
  );
  return (
    <>
      <SearchBox
        label="Search certifications"
        placeholder="Exam name or code"
        value={query}
        onChangeText={onChangeQuery}
      />
      <PagedList
        source={results}
        header={query ? undefined : suggestionsHeader}
        renderItem={(certification) => (
          <RowCard
            title={certification.name}
            detail={describe(certification)}
            onPress={() => onChoose(certification)}
          />
        )}
        empty={
          <StateMessage
            icon="search"
            title="No certification matches"
            detail="Try its code, its issuer or fewer words."
          />
        }
      />
    </>
  );
}
