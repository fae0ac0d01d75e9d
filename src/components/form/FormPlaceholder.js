import { StyleSheet, View } from 'react-native';

import { useStyles, useTheme } from '../../theme';
import { Placeholder, PlaceholderBlock } from '../ui';

const FIELD_COUNT = 5;

export function FormPlaceholder() {
  const { sizes, spacing } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <Placeholder>
      {Array.from({ length: FIELD_COUNT }, (_, index) => (
        <View key={index} style={styles.field}>
          <PlaceholderBlock width="25%" height={spacing.md} />
          <PlaceholderBlock height={sizes.control} />
        </View>
      ))}
    </Placeholder>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    field: {
      gap: spacing.sm,
      paddingVertical: spacing.md,
      paddingHorizontal: spacing.screenMargin,
    },
  });
