import type { Draw } from '../../hooks/practice/useDraw';
import DataView from '../DataView';
import BankWait from './BankWait';

interface Props {
  draw: Draw<unknown>;
}

/** Whatever stands between opening a set and its first question. */
export default function DrawWait({ draw }: Props) {
  if (draw.bank) return <BankWait status={draw.bank} onRetry={draw.reload} />;
  return <DataView source={draw}>{() => null}</DataView>;
}
