import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  Icon,
  LabeledControl,
  ScalingPressable,
  ThemedText,
  useSelectionHandler,
} from '../../../components/ui';
import { limits } from '../../../services/api';
import { useStyles } from '../../../theme';

const RATINGS = Array.from(
  { length: limits.SubmissionRequest.opponentSportsmanship.maximum },
  (_, index) => index + 1,
);

/** A row of stars. `value` is null until one is chosen. */
export function RatingField({ label, value, onChange, error }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const selectRating = useSelectionHandler(onChange);

  return (
    <LabeledControl label={label} error={error}>
      <Card>
        <View role="radiogroup" aria-label={label} style={styles.stars}>
          {RATINGS.map(rating => (
            <ScalingPressable
              key={rating}
              role="radio"
              aria-label={t('matches.rating.starCount', { count: rating })}
              aria-checked={rating === value}
              onPress={() => selectRating(rating)}
              style={styles.star}
            >
              <Star isFilled={value !== null && rating <= value} />
            </ScalingPressable>
          ))}
        </View>
        <ThemedText variant="rowTitle" weight="bold" align="center">
          {value === null ? t('matches.rating.prompt') : t(`matches.rating.descriptions.${value}`)}
        </ThemedText>
        <ThemedText variant="subtitle" color="onSurfaceMuted" align="center">
          {t('matches.rating.hint')}
        </ThemedText>
      </Card>
    </LabeledControl>
  );
}

function Star({ isFilled }) {
  return isFilled ? (
    <Icon name="star" size="xl" color="gold" />
  ) : (
    <Icon name="star-outline" size="xl" color="onSurfaceMuted" />
  );
}

const createStyles = ({ sizes, spacing }) =>
  StyleSheet.create({
    stars: {
      flexDirection: 'row',
      justifyContent: 'center',
      gap: spacing.xs,
      marginBottom: spacing.xs,
    },
    star: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
  });
