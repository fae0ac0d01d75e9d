import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../theme';
import { Illustration } from './illustrations/Illustration';
import { ThemedText } from './ThemedText';
import { useIsShortWindow } from './useIsShortWindow';

// Keeps the buttons above the tab bar on a short screen.
const COMPACT_ILLUSTRATION_SCALE = 0.72;

/**
 * Explains why there is no content. `children` are the buttons for the next step.
 *
 * @param {object} props
 * @param {'stumps' | 'search' | 'trophy' | 'bell' | 'shield' | 'offline' | 'notFound'} [props.illustration]
 */
export function EmptyView({ illustration = 'stumps', title, message, children }) {
  const styles = useStyles(createStyles);
  const isCompact = useIsShortWindow();

  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <Illustration name={illustration} scale={isCompact ? COMPACT_ILLUSTRATION_SCALE : 1} />
      <ThemedText
        role="heading"
        variant="title"
        align="center"
        style={[styles.title, isCompact && styles.compactTitle]}
      >
        {title}
      </ThemedText>
      {message && (
        <ThemedText variant="bodySmall" color="onSurfaceMuted" align="center">
          {message}
        </ThemedText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    container: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.xxxl,
    },
    compactContainer: { padding: spacing.xxl, paddingTop: spacing.xs, paddingBottom: spacing.md },
    title: { marginTop: spacing.xxxl, marginBottom: spacing.iconGap },
    compactTitle: { marginTop: spacing.lg },
    actions: { alignSelf: 'stretch', gap: spacing.md, marginTop: spacing.xxl },
  });
