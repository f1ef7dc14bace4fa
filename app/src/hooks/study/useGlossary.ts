import type { Glossary } from '@certspar/core';
import { useState } from 'react';
import { fetchGlossary } from '../../services/study';
import { useLearner } from '../useLearner';
import { useOnline } from '../useOnline';
import { useServerData, type Loadable } from '../useServerData';

const POLL_MS = 2_000;

/** The target certification's whole glossary, which stays on the device once it has come. */
export function useGlossary(): Loadable<Glossary> {
  const certId = useLearner().targetCertId;
  const isOnline = useOnline();
  const [isPolling, setPolling] = useState(false);
  const source = useServerData(['glossary', certId], () => fetchGlossary(certId), {
    keepOffline: true,
    isPublic: true,
    pollMs: isPolling && POLL_MS,
  });
  const isFilling = source.data?.state === 'filling';
  if (isFilling !== isPolling) setPolling(isFilling);

  // News of an empty glossary is worth showing only while it is being kept up to date.
  const isStaleNews = source.data?.items.length === 0 && (!isOnline || source.error !== null);
  return isStaleNews ? { ...source, data: undefined } : source;
}
