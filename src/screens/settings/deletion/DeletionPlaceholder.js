import { StyleSheet } from 'react-native';

import { Placeholder, PlaceholderBlock } from '../../../components/ui';
import { useStyles, useTheme } from '../../../theme';

const BANNER_HEIGHT = 62;
const EFFECTS_CARD_HEIGHT = 168;

export function DeletionPlaceholder() {
  const { sizes, spacing } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <Placeholder style={styles.content}>
      <PlaceholderBlock height={BANNER_HEIGHT} />
      <PlaceholderBlock height={EFFECTS_CARD_HEIGHT} radius="card" />
      <PlaceholderBlock width="45%" height={spacing.md} />
      <PlaceholderBlock height={sizes.control} />
    </Placeholder>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    content: { gap: spacing.lg, paddingTop: spacing.xs, paddingHorizontal: spacing.screenMargin },
  });
