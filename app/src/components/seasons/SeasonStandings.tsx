import type { Rankings, SeasonChoice } from '@certspar/core';
import type { Loadable } from '../../hooks/useServerData';
import { SEASON_NAMES } from '../../utils/seasonWording';
import Button from '../Button';
import ErrorNotice from '../ErrorNotice';
import OfflineNotice from '../OfflineNotice';
import StateMessage from '../StateMessage';
import RankTable from './RankTable';
import RatingGraph from './RatingGraph';
import StandingCard from './StandingCard';

interface Props extends Pick<Loadable<Rankings>, 'error' | 'reload'> {
  rankings: Rankings;
  season: SeasonChoice;
  onChangeSeason(season: SeasonChoice): void;
  /** Absent where the learner cannot join the table. */
  onPlay?(): void;
}

const EMPTY_TABLE = {
  current: {
    title: 'First place is open',
    detail: 'No ranked battles here yet this season.',
  },
  previous: {
    title: 'No table last season',
    detail: 'There were no ranked battles here that week.',
  },
};

export default function SeasonStandings(props: Props) {
  const { rankings, season, error, reload, onChangeSeason, onPlay } = props;
  const { me, history, players } = rankings;
  const other = season === 'current' ? 'previous' : 'current';
  const play = !me && onPlay && <Button label="Find a battle" icon="flash" onPress={onPlay} />;
  const seeOther = (
    <Button
      kind="secondary"
      label={`See ${SEASON_NAMES[other].toLowerCase()}`}
      onPress={() => onChangeSeason(other)}
    />
  );

  return (
    <RankTable
      rankings={rankings}
      onRefresh={reload}
      above={
        <>
          <OfflineNotice consequence="This table may be out of date." />
          <ErrorNotice error={error} onRetry={reload} />
          <StandingCard rankings={rankings} season={season} />
          {me && history.length > 0 && <RatingGraph entry={me} history={history} season={season} />}
          {players > 0 && play}
        </>
      }
      below={
        players > 0 ? (
          seeOther
        ) : (
          <StateMessage icon="trophy" hue="caution" {...EMPTY_TABLE[season]}>
            {play}
            {seeOther}
          </StateMessage>
        )
      }
    />
  );
}
