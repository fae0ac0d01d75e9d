import { StyleSheet, View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';

import { useStyles, useTheme } from '../../theme';

const BAR_HEIGHT = 6;

/** Draws `progress` (0 to 1). It is decorative: the figure belongs in adjacent text. */
export function ProgressBar({ progress, color = 'primary', style }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <View aria-hidden style={[styles.bar, style]}>
      <PaperProgressBar
        progress={progress}
        color={colors[color]}
        style={styles.bar}
        fillStyle={styles.bar}
      />
    </View>
  );
}

const createStyles = ({ radii }) =>
  StyleSheet.create({
    bar: { height: BAR_HEIGHT, borderRadius: radii.full },
  });
