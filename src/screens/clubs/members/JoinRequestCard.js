import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { WriteButton } from '../../../components/form';
import { LinkedPlayerListItem } from '../../../components/LinkedPlayerListItem';
import { ButtonRow, Card } from '../../../components/ui';
import { useJoinRequestAnswers } from '../../../hooks/useMembershipAnswers';
import { useStyles } from '../../../theme';
import { joinDetails } from '../../../utils/formatters';
import { isClubFull } from '../isClubFull';

export function JoinRequestCard({ club, player }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { accept, decline, args } = useJoinRequestAnswers(club, player);
  const experience =
    player.matchCount > 0 && t('clubs.members.matchCount', { count: player.matchCount });

  return (
    <Card style={styles.card}>
      <LinkedPlayerListItem player={player} detail={joinDetails(player.homeLocality, experience)} />
      <ButtonRow>
        <WriteButton
          action={decline}
          args={args}
          label={t('common.decline')}
          variant="outline"
          size="small"
          disabled={accept.isBusy}
        />
        <WriteButton
          action={accept}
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
