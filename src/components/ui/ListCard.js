import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { useStyles } from '../../theme';
import { Card } from './Card';

/** A card of rows with a divider between each pair. */
export function ListCard({ children, style }) {
  const styles = useStyles(createStyles);

  return (
    <Card isPadded={false} style={[styles.card, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    card: { paddingVertical: spacing.xxs, paddingHorizontal: spacing.cardPadding },
  });
