import { START_RATING, type Rankings, type SeasonChoice } from '@certspar/core';
import { grouped } from '../../utils/wording';
import Figure from '../Figure';

interface Props {
  rankings: Rankings | undefined;
  season: SeasonChoice;
}

/** The learner's rank and rating, for a parent to lay out. */
export default function StandingFigures({ rankings, season }: Props) {
  const me = rankings?.me;
  const ratingUnplayed = rankings && season === 'current' ? grouped(START_RATING) : '—';
  return (
    <>
      <Figure
        label="Rank"
        value={me ? grouped(me.rank) : '—'}
        unit={me ? `of\u00A0${grouped(rankings.players)}` : undefined}
      />
      <Figure label="Rating" value={me ? grouped(me.rating) : ratingUnplayed} />
    </>
  );
}
