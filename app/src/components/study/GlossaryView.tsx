import type { Glossary, GlossaryTerm } from '@certspar/core';
import type { ReactNode } from 'react';
import type { Loadable } from '../../hooks/useServerData';
import DataView from '../DataView';
import Spinner from '../Spinner';
import StateMessage from '../StateMessage';

interface Props {
  source: Loadable<Glossary>;
  children?(terms: GlossaryTerm[]): ReactNode;
}

/** Draws a glossary's terms, or else why there are none yet. */
export default function GlossaryView({ source, children }: Props) {
  return (
    <DataView source={source}>
      {({ items, state, message }) => {
        if (items.length > 0) return children?.(items);
        return state === 'filling' ? (
          <StateMessage
            icon="sparkles"
            title="Writing the glossary"
            detail="AI is picking this exam's key terms from its syllabus."
          >
            <Spinner />
          </StateMessage>
        ) : (
          <StateMessage
            icon="hourglass"
            hue="caution"
            title="No terms yet"
            detail={message ?? ''}
            onRetry={source.reload}
          />
        );
      }}
    </DataView>
  );
}
