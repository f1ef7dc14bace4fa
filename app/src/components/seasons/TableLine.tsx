import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, type ViewProps } from 'react-native';
import { theme } from '../../constants/theme';
import { useRoom } from '../../hooks/useRoom';
import Row from '../Row';
import Stack from '../Stack';

interface Props extends ViewProps {
  record: ReactNode;
  rating: ReactNode;
}

const RATING_WIDTH = 58;

/** The columns that the table's heading and its rows share. */
export default function TableLine({ record, rating, children, style, ...rest }: Props) {
  const { fontScale } = useWindowDimensions();
  const { isCrowded } = useRoom();
  return (
    <Row style={[styles.line, style]} {...rest}>
      {children}
      {!isCrowded && <Stack>{record}</Stack>}
      <Stack align="flex-end" style={{ minWidth: RATING_WIDTH * Math.min(fontScale, 1.6) }}>
        {rating}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: theme.size.touch,
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.sm,
    backgroundColor: theme.colors.card,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: theme.colors.outline,
  },
});
