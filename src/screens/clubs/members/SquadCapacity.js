import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, ProgressBar, TextSpan, ThemedText } from '../../../components/ui';
import { useStyles } from '../../../theme';
import { isClubFull } from '../isClubFull';

export function SquadCapacity({ club }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { members, maxMemberCount } = club;

  return (
    <>
      <View style={styles.row}>
        <ProgressBar progress={members.length / maxMemberCount} style={styles.bar} />
        <ThemedText variant="subtitle" color="onSurfaceMuted">
          <Trans
            i18nKey="clubs.members.capacity"
            values={{ memberCount: members.length, maxMemberCount }}
            components={{ b: <TextSpan color="onSurface" /> }}
          />
        </ThemedText>
      </View>
      {club.management && isClubFull(club) && (
        <Banner tone="warning" message={t('clubs.members.full')} />
      )}
    </>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.xs },
    bar: { flex: 1 },
  });
