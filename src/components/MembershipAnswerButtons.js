import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useWriteAction } from '../hooks/useWriteAction';
import { api } from '../services/api';
import { useStyles } from '../theme';
import { RestrictionNote, WriteButton } from './form';

export function InviteAnswerButtons({ club }) {
  const { t } = useTranslation();
  const accept = useWriteAction(api.endpoints.acceptInvite, {
    successMessage: t('membershipAnswers.inviteAccepted', { club: club.name }),
  });
  const decline = useWriteAction(api.endpoints.declineInvite, {
    successMessage: t('membershipAnswers.inviteDeclined'),
  });

  return (
    <AnswerButtons
      acceptLabel={t('common.accept')}
      accept={accept}
      decline={decline}
      args={{ clubId: club.id }}
    />
  );
}

export function JoinRequestAnswerButtons({ club, player }) {
  const { t } = useTranslation();
  const approve = useWriteAction(api.endpoints.approveJoinRequest, {
    successMessage: t('membershipAnswers.requestApproved', { player: player.displayName }),
  });
  const decline = useWriteAction(api.endpoints.declineJoinRequest, {
    successMessage: t('membershipAnswers.requestDeclined'),
  });

  return (
    <AnswerButtons
      acceptLabel={t('common.approve')}
      accept={approve}
      decline={decline}
      args={{ clubId: club.id, playerId: player.id }}
    />
  );
}

function AnswerButtons({ acceptLabel, accept, decline, args }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.row}>
      <WriteButton
        action={accept}
        args={args}
        label={acceptLabel}
        size="small"
        disabled={decline.isBusy}
      />
      <WriteButton
        action={decline}
        args={args}
        label={t('common.decline')}
        variant="outline"
        size="small"
        disabled={accept.isBusy}
      />
      <RestrictionNote restriction={accept.restriction} />
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  });
