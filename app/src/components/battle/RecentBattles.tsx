import { otherSide, type BattleSummary } from '@certspar/core';
import { useRecentBattles } from '../../hooks/battle/useBattleResults';
import { KIND_NAMES, signed, standingIn } from '../../utils/battleWording';
import ErrorNotice from '../ErrorNotice';
import ListRow from '../ListRow';
import Pill from '../Pill';
import RowGroup from '../RowGroup';
import Spinner from '../Spinner';

interface Props {
  onOpen(battleId: string): void;
}

function BattleRow({ battle, onOpen }: Props & { battle: BattleSummary }) {
  const { side, scores, players, ratings, kind } = battle;
  const { word, icon, hue } = standingIn(battle);
  const rival = otherSide(side);
  const change = ratings ? ratings[side].after - ratings[side].before : 0;
  return (
    <ListRow
      icon={icon}
      hue={hue}
      title={players[rival].displayName}
      detail={`${word} ${scores[side]}–${scores[rival]} · ${KIND_NAMES[kind]}`}
      lines={1}
      trailing={
        change ? <Pill label={signed(change)} hue={change > 0 ? 'right' : 'wrong'} /> : null
      }
      onPress={() => onOpen(battle.battleId)}
    />
  );
}

export default function RecentBattles({ onOpen }: Props) {
  const { data: battles, isLoading, error, reload } = useRecentBattles();
  if (isLoading) return <Spinner />;
  if (!battles) return <ErrorNotice error={error} onRetry={reload} />;
  return (
    <RowGroup label="Recent battles">
      {battles.length === 0 && (
        <ListRow title="No battles yet" detail="Your latest results will show here." />
      )}
      {battles.map((battle) => (
        <BattleRow key={battle.battleId} battle={battle} onOpen={onOpen} />
      ))}
    </RowGroup>
  );
}
