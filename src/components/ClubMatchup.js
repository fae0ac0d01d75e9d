import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { avatarSizes, useStyles } from '../theme';
import { formatDate, formatTimeOfDay } from '../utils/dates';
import { ClubLogo } from './ClubLogo';
import { Icon, ScalingPressable, ThemedText } from './ui';

const LONG_NAME_LENGTH = 22;
// A larger start time would run into the club names.
const MAX_TIME_FONT_SCALE = 1.1;

/**
 * Two clubs facing each other, around the start time or, without `startAt`, "vs".
 *
 * @param {object} props
 * @param {object} [props.awayClub] Missing while a challenge is open to any club.
 * @param {React.ReactNode} [props.badge] Shown above the start time.
 * @param {(club: object) => void} [props.onClubPress]
 */
export function ClubMatchup({ homeClub, awayClub, startAt, badge, logoSize = 'xl', onClubPress }) {
  const styles = useStyles(createStyles);
  const hasLongName = [homeClub, awayClub].some(club => club?.name.length > LONG_NAME_LENGTH);
  const sideProps = { logoSize, nameVariant: hasLongName ? 'caption' : 'rowTitle' };

  return (
    <View style={styles.matchup}>
      <ClubSide club={homeClub} onPress={onClubPress} {...sideProps} />
      <View style={[styles.center, { minHeight: avatarSizes[logoSize] }]}>
        {badge && <View style={styles.badge}>{badge}</View>}
        <CenterText startAt={startAt} />
      </View>
      {awayClub ? (
        <ClubSide club={awayClub} onPress={onClubPress} {...sideProps} />
      ) : (
        <OpenSide {...sideProps} />
      )}
    </View>
  );
}

function CenterText({ startAt }) {
  const { t } = useTranslation();

  if (!startAt) {
    return (
      <ThemedText variant="headline" color="primary">
        {t('cricket.versus')}
      </ThemedText>
    );
  }

  return (
    <>
      <ThemedText variant="title" align="center" maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}>
        {formatTimeOfDay(startAt)}
      </ThemedText>
      <ThemedText variant="subtitle" color="onSurfaceMuted" align="center">
        {formatDate(startAt)}
      </ThemedText>
    </>
  );
}

function ClubSide({ club, logoSize, nameVariant, onPress }) {
  const styles = useStyles(createStyles);
  const Container = onPress ? ScalingPressable : View;

  return (
    <Container onPress={onPress && (() => onPress(club))} style={styles.side}>
      <ClubLogo club={club} size={logoSize} />
      <ThemedText variant={nameVariant} weight="bold" align="center" style={styles.name}>
        {club.name}
      </ThemedText>
    </Container>
  );
}

function OpenSide({ logoSize, nameVariant }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.side}>
      <View style={[styles.openSlot, { width: avatarSizes[logoSize] }]}>
        <Icon name="help" size="lg" color="onSurfaceMuted" />
      </View>
      <ThemedText variant={nameVariant} color="onSurfaceMuted" align="center">
        {t('cricket.anyClub')}
      </ThemedText>
    </View>
  );
}

const createStyles = ({ colors, borderRadii, sizes, spacing }) =>
  StyleSheet.create({
    matchup: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.iconGap },
    side: { flex: 1, alignItems: 'center', gap: spacing.xs },
    // Spans part of each gap beside its column, so that a long word is not split in large text.
    name: { alignSelf: 'stretch', marginHorizontal: -spacing.xs },
    center: { minWidth: '14%', maxWidth: '34%', alignItems: 'center', justifyContent: 'center' },
    badge: { marginTop: spacing.sm, marginBottom: spacing.iconGap },
    openSlot: {
      aspectRatio: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: sizes.activeBorder,
      borderStyle: 'dashed',
      borderColor: colors.outline,
      borderRadius: borderRadii.full,
    },
  });
