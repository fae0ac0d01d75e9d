import { StyleSheet, View } from 'react-native';

import { ListPlaceholder, Placeholder, PlaceholderBlock } from '../../components/ui';
import { useStyles, useTheme } from '../../theme';

const CHIP_WIDTHS = ['34%', '26%', '30%'];

/** The shape of the next match, the shortcuts and one section. */
export function HomePlaceholder() {
  const { sizes } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <>
      <Placeholder style={styles.top}>
        <PlaceholderBlock height={220} radius="heroCard" />
        <View style={styles.chips}>
          {CHIP_WIDTHS.map(width => (
            <PlaceholderBlock key={width} width={width} height={sizes.chip} radius="full" />
          ))}
        </View>
        <PlaceholderBlock width="48%" height={20} />
      </Placeholder>
      <ListPlaceholder variant="card" count={2} />
    </>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    top: { gap: spacing.md, paddingHorizontal: spacing.screenMargin, paddingBottom: spacing.xs },
    chips: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.md },
  });
