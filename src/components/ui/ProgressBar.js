import { StyleSheet, View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';

import { useStyles } from '../../theme';

const TRACK_HEIGHT = 6;

/** Draws `progress` (0 to 1). It is decorative: the figure belongs in adjacent text. */
export function ProgressBar({ progress, style }) {
  const styles = useStyles(createStyles);

  return (
    <View aria-hidden style={[styles.bar, style]}>
      <PaperProgressBar progress={progress} style={styles.bar} fillStyle={styles.bar} />
    </View>
  );
}

const createStyles = ({ borderRadii }) =>
  StyleSheet.create({
    bar: { height: TRACK_HEIGHT, borderRadius: borderRadii.full },
  });
