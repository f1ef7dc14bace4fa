import type { Certification } from '@certspar/core';
import { useState } from 'react';
import Sheet from '../Sheet';
import CertificationSearch from './CertificationSearch';

interface Props {
  onChoose(certification: Certification): void;
  /** Also called after a choice. */
  onClose(): void;
}

export default function CertificationSheet({ onChoose, onClose }: Props) {
  const [query, setQuery] = useState('');
  return (
    <Sheet tall title="Choose a certification" onClose={onClose}>
      <CertificationSearch
        query={query}
        onChangeQuery={setQuery}
        onChoose={(certification) => {
          onChoose(certification);
          onClose();
        }}
      />
    </Sheet>
  );
}
