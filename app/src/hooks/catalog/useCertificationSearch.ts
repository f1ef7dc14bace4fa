import { useEffect, useState } from 'react';
import { fetchCertifications } from '../../services/catalog';
import { usePagedData } from '../useServerData';

const TYPING_PAUSE_MS = 150;

export function useCertificationSearch(typed: string) {
  const [query, setQuery] = useState(typed.trim());

  useEffect(() => {
    const timer = setTimeout(() => setQuery(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  return usePagedData(['certifications', query], (cursor) => fetchCertifications(query, cursor), {
    isPublic: true,
    keepPrevious: true,
    keepOffline: query === '',
  });
}
