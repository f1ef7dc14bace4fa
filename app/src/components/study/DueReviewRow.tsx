import type { DueReview } from '../../hooks/practice/useDueReviews';
import RowCard from '../RowCard';

interface Props {
  item: DueReview;
}

export default function DueReviewRow({ item }: Props) {
  const record = item.stage === 0 ? 'Missed last time' : `${item.stage} right in a row`;
  return (
    <RowCard
      title={item.question ? item.question.stem : item.term}
      detail={`${record} · ${item.question?.sectionName ?? 'Flashcard'}`}
      lines={2}
    />
  );
}
