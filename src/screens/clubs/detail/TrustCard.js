import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, InlineNote, ThemedText } from '../../../components/ui';
import { useStyles } from '../../../theme';
import { joinDetails } from '../../../utils/formatters';
import { TrustBars } from './TrustBars';
import { TrustExplanationSheet } from './TrustExplanationSheet';
import { TrustRing } from './TrustRing';

export function TrustCard({ club }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [isExplanationVisible, setIsExplanationVisible] = useState(false);
  const breakdown = club.trustBreakdown;

  return (
    <>
      <Card
        accessibilityHint={t('clubs.trust.explain')}
        onPress={() => setIsExplanationVisible(true)}
        style={styles.card}
      >
        <View style={styles.summary}>
          <TrustRing club={club} />
          <View style={styles.details}>
            {breakdown ? <TrustBars breakdown={breakdown} /> : <NewClubMessage club={club} />}
          </View>
        </View>
        {breakdown && <TrustNote breakdown={breakdown} />}
      </Card>
      <TrustExplanationSheet
        breakdown={breakdown}
        isVisible={isExplanationVisible}
        onClose={() => setIsExplanationVisible(false)}
      />
    </>
  );
}

function TrustNote({ breakdown: { opponentCount, noShowCount } }) {
  const { t } = useTranslation();

  return (
    <InlineNote icon="information-outline">
      {joinDetails(
        t('clubs.trust.opponentCount', { count: opponentCount }),
        noShowCount > 0 && t('clubs.trust.noShowCount', { count: noShowCount }),
      )}
    </InlineNote>
  );
}

function NewClubMessage({ club }) {
  const { t } = useTranslation();

  return (
    <View>
      <ThemedText variant="rowTitle" weight="bold">
        {t('clubs.trust.newTitle', { count: club.matchesUntilEstablished })}
      </ThemedText>
      <ThemedText variant="subtitle" color="onSurfaceMuted">
        {t('clubs.trust.newMessage')}
      </ThemedText>
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    card: { gap: spacing.md },
    summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
    details: { flex: 1, gap: spacing.iconGap },
  });
