import { countCharacters } from '@certspar/core';
import { counted, grouped } from '../utils/wording';
import AppText from './AppText';

interface Props {
  text: string;
  limit: number;
}

/** Counts as the server does. An input's own `maxLength` would count an emoji twice, and cut it. */
export default function CharacterCount({ text, limit }: Props) {
  const count = countCharacters(text);
  const isOver = count > limit;
  return (
    <AppText
      variant="small"
      tone={isOver ? 'wrong' : 'faint'}
      align="right"
      role={isOver ? 'alert' : undefined}
    >
      {isOver && `${counted(count - limit, 'character')} too many · `}
      {grouped(count)} / {grouped(limit)}
    </AppText>
  );
}
