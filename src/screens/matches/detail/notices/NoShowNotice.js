import { useTranslation } from 'react-i18next';

import { MatchAction, MatchStatus } from '../../../../services/api';
import { getMatchSides } from '../../../../utils/matches';
import { MatchActionRow } from '../MatchActionRow';
import { DisputeDeadlineNote } from './DisputeDeadlineNote';
import { NoticeCard } from './NoticeCard';

const OPEN_CLAIM_BUTTONS = [{ action: MatchAction.WITHDRAW_NO_SHOW_CLAIM, variant: 'outline' }];
const DENIED_CLAIM_BUTTONS = [{ action: MatchAction.ADMIT_NO_SHOW, variant: 'danger' }];

function getClaimStatus({ status, ownSide }) {
  if (ownSide.noShowClaim.isDenied) {
    return 'denied';
  }
  return status === MatchStatus.DISPUTED ? 'unanswered' : 'pending';
}

export function NoShowNotice({ match }) {
  const { t } = useTranslation();
  const { clubId, isDenied } = match.ownSide.noShowClaim;
  const { club, opponent } = getMatchSides(match, clubId);
  const values = { claimant: club.name, respondent: opponent.name };

  return (
    <NoticeCard
      icon="account-off-outline"
      tone="error"
      title={t('matches.noShow.title', values)}
      message={t(`matches.noShow.messages.${getClaimStatus(match)}`, values)}
    >
      {match.status === MatchStatus.DISPUTED && <DisputeDeadlineNote match={match} />}
      <MatchActionRow
        match={match}
        buttons={isDenied ? DENIED_CLAIM_BUTTONS : OPEN_CLAIM_BUTTONS}
      />
    </NoticeCard>
  );
}
