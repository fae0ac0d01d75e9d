import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { avatarSizes, tones, useStyles, useTheme } from '../theme';
import { ThemedText } from './ui';

const OUTCOME_TONES = { win: tones.solid, loss: tones.error, draw: tones.neutral };

/** @param {{ outcomes: ('win' | 'loss' | 'draw')[] }} props */
export function RecentForm({ outcomes }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  if (outcomes.length === 0) {
    return null;
  }

  const outcomeNames = outcomes.map(outcome => t(`cricket.outcomes.${outcome}`)).join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={t('cricket.recentForm', { outcomes: outcomeNames })}
      style={styles.row}
    >
      {outcomes.map((outcome, index) => (
        <OutcomeMark key={index} outcome={outcome} />
      ))}
    </View>
  );
}

/** The initial of `outcome` in a circle. The text or label beside it must name the outcome. */
export function OutcomeMark({ outcome }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { background, foreground } = OUTCOME_TONES[outcome];

  return (
    <View aria-hidden style={[styles.mark, { backgroundColor: colors[background] }]}>
      <ThemedText variant="tabLabel" weight="extraBold" color={foreground} allowFontScaling={false}>
        {t(`cricket.outcomeInitials.${outcome}`)}
      </ThemedText>
    </View>
  );
}

const createStyles = ({ borderRadii, spacing }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.xs },
    mark: {
      minWidth: avatarSizes.xs,
      minHeight: avatarSizes.xs,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: borderRadii.full,
    },
  });
