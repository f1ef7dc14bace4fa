import Button from '../Button';
import Footnote from '../Footnote';
import Row from '../Row';
import SecondTapShield from '../SecondTapShield';

interface Props {
  onMark(known: boolean): void;
}

export default function CardButtons({ onMark }: Props) {
  return (
    <>
      <Footnote>Swipe right if you know it, left if you don&apos;t</Footnote>
      <Row gap="md" align="stretch">
        <Button
          label="Unknown"
          kind="secondary"
          icon="refresh"
          flex={1}
          onPress={() => onMark(false)}
        />
        <Button label="Known" icon="checkmark" flex={1} onPress={() => onMark(true)} />
        <SecondTapShield />
      </Row>
    </>
  );
}
