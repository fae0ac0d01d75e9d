import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClubLogo } from '../../../components/ClubLogo';
import { RestrictionNote, WriteButton } from '../../../components/form';
import { ButtonRow, Card, HeroCard, ThemedText } from '../../../components/ui';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { api } from '../../../services/api';
import { useStyles } from '../../../theme';
import { formatInviteCode } from './formatInviteCode';
import { ShareInviteLinkButton } from './ShareInviteLinkButton';

export function InviteLinkCard({ club }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <HeroCard style={styles.card}>
      <View style={styles.heading}>
        <ClubLogo club={club} size="lg" />
        <View style={styles.headingText}>
          <ThemedText role="heading" variant="sectionTitle">
            {t('clubs.inviteLink.title')}
          </ThemedText>
          <ThemedText variant="subtitle" color="onSurfaceMuted">
            {t('clubs.inviteLink.approvalNote')}
          </ThemedText>
        </View>
      </View>
      <Card variant="filled" style={styles.codePanel}>
        <ThemedText variant="overline" color="onSurfaceVariant">
          {t('clubs.inviteLink.code')}
        </ThemedText>
        <ThemedText variant="headline" selectable style={styles.code}>
          {formatInviteCode(club.management.inviteCode)}
        </ThemedText>
      </Card>
      <InviteLinkButtons club={club} />
    </HeroCard>
  );
}

function InviteLinkButtons({ club }) {
  const { t } = useTranslation();
  const revokeInviteCode = useWriteAction(api.endpoints.revokeInviteCode, {
    confirmation: {
      title: t('clubs.inviteLink.resetTitle'),
      message: t('clubs.inviteLink.resetMessage'),
      confirmLabel: t('clubs.inviteLink.confirmReset'),
      isDestructive: true,
    },
    successMessage: t('clubs.inviteLink.resetSuccess'),
  });

  return (
    <>
      <ButtonRow>
        <WriteButton
          action={revokeInviteCode}
          args={{ clubId: club.id, code: club.management.inviteCode }}
          label={t('clubs.inviteLink.reset')}
          variant="tonal"
          size="small"
        />
        <ShareInviteLinkButton club={club} size="small" />
      </ButtonRow>
      <RestrictionNote restriction={revokeInviteCode.restriction} />
    </>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    card: { gap: spacing.md },
    heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    headingText: { flex: 1 },
    codePanel: { alignItems: 'center', paddingVertical: spacing.sm },
    code: { letterSpacing: spacing.xs },
  });
