import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RestrictionNote, WriteButton } from '../../../components/form';
import { SectionHeader } from '../../../components/ui';
import { useFeedback } from '../../../hooks/useFeedback';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { api } from '../../../services/api';
import { useStyles } from '../../../theme';
import { isClubFull } from '../isClubFull';
import { JoinRequestCard } from './JoinRequestCard';

export function JoinRequestsSection({ club }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const players = club.management.requestingPlayers;
  const approveAll = useApproveAllAction();

  const approveAllButton = players.length > 1 && (
    <WriteButton
      action={approveAll}
      args={{ clubId: club.id, body: { playerIds: players.map(player => player.id) } }}
      label={t('clubs.members.approveAll')}
      variant="text"
      size="small"
      disabled={isClubFull(club)}
    />
  );

  return (
    <View>
      <SectionHeader
        title={t('clubs.members.requests', { requestCount: players.length })}
        trailing={approveAllButton}
      />
      <View style={styles.cards}>
        {players.map(player => (
          <JoinRequestCard key={player.id} club={club} player={player} />
        ))}
        <RestrictionNote restriction={approveAll.restriction} />
      </View>
    </View>
  );
}

function useApproveAllAction() {
  const { t } = useTranslation();
  const { showInfo } = useFeedback();

  return useWriteAction(api.endpoints.approveJoinRequests, {
    onSuccess: ({ pendingCount }) =>
      showInfo(
        pendingCount === 0
          ? t('clubs.members.approvedAll')
          : t('clubs.members.approvedUntilFull', { count: pendingCount }),
      ),
  });
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    cards: { gap: spacing.md },
  });
