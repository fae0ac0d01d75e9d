import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../theme';
import { Illustration } from './illustrations/Illustration';
import { ThemedText } from './ThemedText';

/**
 * Explains why there is no content. `children` are the buttons for the next step.
 *
 * @param {object} props
 * @param {'stumps' | 'search' | 'trophy' | 'bell' | 'shield' | 'offline' | 'notFound'} [props.illustration]
 */
export function EmptyView({ illustration = 'stumps', title, message, children }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.container}>
      <Illustration name={illustration} />
      <ThemedText role="heading" variant="title" align="center" style={styles.title}>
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
    title: { marginTop: spacing.xxxl, marginBottom: spacing.iconGap },
    actions: { alignSelf: 'stretch', gap: spacing.md, marginTop: spacing.xxl },
  });
