import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { WriteButton } from '../../../components/form';
import { ButtonRow, Card } from '../../../components/ui';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { api } from '../../../services/api';
import { useStyles } from '../../../theme';
import { joinDetails } from '../../../utils/formatters';
import { ClubPlayerListItem } from '../ClubPlayerListItem';
import { isClubFull } from '../isClubFull';

export function JoinRequestCard({ club, player }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const args = { clubId: club.id, playerId: player.id };
  const experience =
    player.matchCount > 0 && t('clubs.members.matchCount', { count: player.matchCount });
  const approve = useWriteAction(api.endpoints.approveJoinRequest, {
    successMessage: t('clubs.members.approved', { name: player.displayName }),
  });
  const decline = useWriteAction(api.endpoints.declineJoinRequest, {
    successMessage: t('clubs.members.declined'),
  });

  return (
    <Card style={styles.card}>
      <ClubPlayerListItem player={player} detail={joinDetails(player.homeLocality, experience)} />
      <ButtonRow>
        <WriteButton
          action={decline}
          args={args}
          label={t('common.decline')}
          variant="outline"
          size="small"
          disabled={approve.isBusy}
        />
        <WriteButton
          action={approve}
          args={args}
          label={t('common.approve')}
          size="small"
          disabled={decline.isBusy || isClubFull(club)}
        />
      </ButtonRow>
    </Card>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    card: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  });
