import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PostChallengeButton } from '../../components/CreateButtons';
import { HeroCard, Illustration, ThemedText } from '../../components/ui';
import { useStyles } from '../../theme';

const ILLUSTRATION_SCALE = 0.44;

/** Replaces `NextMatchCard` for a member whose clubs have only past matches. */
export function NoNextMatchCard({ isCaptain }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <HeroCard style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <ThemedText variant="overline" color="primary">
            {t('home.nextMatch')}
          </ThemedText>
          <ThemedText role="heading" variant="headline">
            {t('home.noNextMatch.title')}
          </ThemedText>
        </View>
        <Illustration name="stumps" scale={ILLUSTRATION_SCALE} />
      </View>
      <ThemedText variant="bodySmall" color="onSurfaceMuted">
        {isCaptain ? t('home.empty.captainHint') : t('home.noNextMatch.memberHint')}
      </ThemedText>
      {isCaptain && <PostChallengeButton size="small" />}
    </HeroCard>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    card: { gap: spacing.sm, marginHorizontal: spacing.screenMargin },
    heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    titles: { flex: 1, gap: spacing.xs },
  });
