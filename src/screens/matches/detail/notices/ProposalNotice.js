import { useTranslation } from 'react-i18next';

import { TermRow } from '../../../../components/TermRow';
import { VenueMapCard } from '../../../../components/VenueMapCard';
import { MatchAction, ProposalKind } from '../../../../services/api';
import { formatDateTime } from '../../../../utils/dates';
import { buildVenueValue, isVenueMoved } from '../../../../utils/terms';
import { getOpponent } from '../../matchSelectors';
import { MatchActionRow } from '../MatchActionRow';
import { NoticeCard } from './NoticeCard';

const KIND_ICONS = {
  [ProposalKind.CALL_OFF]: 'weather-pouring',
  [ProposalKind.RESCHEDULE]: 'swap-horizontal',
};
const BUTTONS = [{ action: MatchAction.WITHDRAW_PROPOSAL, variant: 'outline' }];

export function ProposalNotice({ match }) {
  const { t } = useTranslation();
  const { proposal, clubId } = match.ownSide;
  const { kind } = proposal;
  const opponent = getOpponent(match).name;

  return (
    <NoticeCard
      icon={KIND_ICONS[kind]}
      tone="warning"
      title={
        proposal.clubId === clubId
          ? t(`matches.proposal.sentTitles.${kind}`, { opponent })
          : t(`matches.proposal.receivedTitles.${kind}`, { opponent })
      }
      message={t(`matches.proposal.messages.${kind}`)}
    >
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
      {isMoved && <VenueMapCard venue={buildVenueValue(proposal)} />}
    </>
  );
}
