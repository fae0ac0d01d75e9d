import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../theme';
import { IconTile, StatusBadge, ThemedText } from './ui';

/**
 * One term of an offer. `previousValue` is the text of the term that the offer replaces.
 * `isChanged` marks a change that the text does not show.
 */
export function TermRow({ icon, label, value, previousValue = value, isChanged = false }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isTextChanged = previousValue !== value;
  const isHighlighted = isChanged || isTextChanged;

  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone={isHighlighted ? 'warning' : 'primary'} />
      <View style={styles.text}>
        <View style={styles.heading}>
          <ThemedText variant="subtitle" color="onSurfaceMuted" style={styles.text}>
            {label}
          </ThemedText>
          {isHighlighted && <StatusBadge label={t('challenges.terms.changed')} tone="warning" />}
        </View>
        <View style={styles.values}>
          {isTextChanged && (
            <ThemedText
              aria-label={t('challenges.terms.previousValue', { value: previousValue })}
              color="onSurfaceMuted"
              numberOfLines={1}
              style={[styles.value, styles.previousValue]}
            >
              {previousValue}
            </ThemedText>
          )}
          <ThemedText weight="bold" style={styles.value}>
            {value}
          </ThemedText>
        </View>
      </View>
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    text: { flex: 1 },
    heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    values: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.iconGap },
    value: { maxWidth: '100%' },
    previousValue: { textDecorationLine: 'line-through' },
  });
