import { useTranslation } from 'react-i18next';

import { MatchAction, MatchStatus } from '../../../../services/api';
import { getMatchSides } from '../../../../utils/matches';
import { DisputeDeadlineNote } from './DisputeDeadlineNote';
import { NoticeActions } from './NoticeActions';
import { NoticeCard } from './NoticeCard';

const BUTTONS = [
  { action: MatchAction.WITHDRAW_NO_SHOW_CLAIM, variant: 'outline' },
  { action: MatchAction.ADMIT_NO_SHOW, variant: 'danger' },
  { action: MatchAction.DENY_NO_SHOW, variant: 'tonal' },
];

function getClaimStatus({ status, ownSide }) {
  if (ownSide.noShowClaim.isDenied) {
    return 'denied';
  }
  return status === MatchStatus.DISPUTED ? 'unanswered' : 'pending';
}

export function NoShowNotice({ match }) {
  const { t } = useTranslation();
  const { club, opponent } = getMatchSides(match, match.ownSide.noShowClaim.clubId);
  const values = { claimant: club.name, respondent: opponent.name };

  return (
    <NoticeCard
      icon="account-off-outline"
      tone="error"
      title={t('matches.noShow.title', values)}
      message={t(`matches.noShow.messages.${getClaimStatus(match)}`, values)}
    >
      {match.status === MatchStatus.DISPUTED && <DisputeDeadlineNote match={match} />}
      <NoticeActions match={match} buttons={BUTTONS} />
    </NoticeCard>
  );
}
