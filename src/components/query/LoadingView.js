import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../theme';
import { Spinner } from '../ui';

const SPINNER_DELAY_MS = 2000;

/** Shows the placeholder in `children`, and a spinner over it once the load is slow. */
export function LoadingView({ children }) {
  const styles = useStyles(createStyles);
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsSlow(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <View style={styles.container}>
      {children}
      {isSlow && (
        <View style={styles.spinner}>
          <Spinner size="large" />
        </View>
      )}
    </View>
  );
}

const createStyles = ({ colors, borderRadii, boxShadows, spacing }) =>
  StyleSheet.create({
    container: { flexGrow: 1, flexShrink: 1 },
    spinner: {
      position: 'absolute',
      top: '30%',
      alignSelf: 'center',
      padding: spacing.md,
      borderRadius: borderRadii.full,
      backgroundColor: colors.surface,
      boxShadow: boxShadows.floating,
    },
  });
