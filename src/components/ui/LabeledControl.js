import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../theme';
import { InlineNote } from './InlineNote';
import { ThemedText } from './ThemedText';

/** Puts `label` above a form control, and `error` (or else `hint`) and `counter` below it. */
export function LabeledControl({ label, hint, hintIcon, error, counter, style, children }) {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.field, style]}>
      {label && (
        <ThemedText variant="label" color="onSurfaceVariant">
          {label}
        </ThemedText>
      )}
      {children}
      {Boolean(error || hint || counter) && (
        <View style={styles.footer}>
          <FieldMessage error={error} hint={hint} hintIcon={hintIcon} />
          {counter && <InlineNote isTabular>{counter}</InlineNote>}
        </View>
      )}
    </View>
  );
}

function FieldMessage({ error, hint, hintIcon }) {
  const styles = useStyles(createStyles);

  if (error) {
    return (
      <InlineNote
        role="alert"
        aria-live="polite"
        icon="alert-circle"
        color="error"
        weight="semiBold"
        style={styles.message}
      >
        {error}
      </InlineNote>
    );
  }

  return (
    <InlineNote icon={hintIcon} style={styles.message}>
      {hint}
    </InlineNote>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    field: { gap: spacing.iconGap },
    footer: { flexDirection: 'row', gap: spacing.md },
    message: { flex: 1 },
  });
