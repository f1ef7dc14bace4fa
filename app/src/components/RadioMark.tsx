import Icon from './Icon';

interface Props {
  isChosen: boolean;
}

export default function RadioMark({ isChosen }: Props) {
  if (isChosen) return <Icon name="checkmark-circle" size={24} tone="accent" />;
  return <Icon name="ellipse-outline" size={24} tone="faint" />;
}
