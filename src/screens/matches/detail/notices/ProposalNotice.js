import { useTranslation } from 'react-i18next';

import { TermRow } from '../../../../components/TermRow';
import { MatchAction, ProposalKind } from '../../../../services/api';
import { formatDateTime } from '../../../../utils/dates';
import { isVenueMoved } from '../../../../utils/terms';
import { formatProposal } from '../../matchFormatters';
import { MatchActionRow } from '../MatchActionRow';
import { MatchVenueCard } from '../MatchVenueCard';
import { NoticeCard } from './NoticeCard';

const KIND_ICONS = {
  [ProposalKind.CALL_OFF]: 'weather-pouring',
  [ProposalKind.RESCHEDULE]: 'swap-horizontal',
};
const BUTTONS = [{ action: MatchAction.WITHDRAW_PROPOSAL, variant: 'outline' }];

export function ProposalNotice({ match }) {
  const { proposal } = match.ownSide;
  const { kind } = proposal;

  return (
    <NoticeCard icon={KIND_ICONS[kind]} tone="warning" {...formatProposal(match)}>
      {kind === ProposalKind.RESCHEDULE && <ProposedSchedule match={match} proposal={proposal} />}
      <MatchActionRow match={match} buttons={BUTTONS} />
    </NoticeCard>
  );
}

function ProposedSchedule({ match, proposal }) {
  const { t } = useTranslation();
  const isMoved = isVenueMoved(match, proposal);

  return (
    <>
      <TermRow
        icon="calendar"
        label={t('startTime.label')}
        value={formatDateTime(proposal.startAt)}
        previousValue={formatDateTime(match.startAt)}
      />
      <TermRow
        icon="map-marker-outline"
        label={t('challenges.terms.venue')}
        value={proposal.venueName}
        previousValue={match.venueName}
        isChanged={isMoved}
      />
      {isMoved && <MatchVenueCard schedule={proposal} />}
    </>
  );
}
