import Stack, { type StackProps } from './Stack';

interface Props extends StackProps {
  wrap?: boolean;
}

export default function Row({ wrap, style, ...rest }: Props) {
  return (
    <Stack
      gap="sm"
      align="center"
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...rest}
    />
  );
}
