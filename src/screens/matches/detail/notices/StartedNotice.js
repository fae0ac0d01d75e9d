import { useTranslation } from 'react-i18next';

import { api, MatchAction } from '../../../../services/api';
import { formatTimeOfDay } from '../../../../utils/dates';
import { MatchActionRow } from '../MatchActionRow';
import { NoticeCard } from './NoticeCard';

const POLLING_INTERVAL_MS = 60_000;
const BUTTONS = [{ action: MatchAction.CLAIM_NO_SHOW, variant: 'outline' }];

/** A captain's options between the start and the time at which the result is due. */
export function StartedNotice({ match }) {
  const { t } = useTranslation();
  // The no-show claim becomes allowed as time passes, without a realtime event.
  api.endpoints.getMatch.useQuerySubscription(
    { matchId: match.id },
    { pollingInterval: POLLING_INTERVAL_MS },
  );

  return (
    <NoticeCard
      icon="cricket"
      tone="highlight"
      title={t('matches.started.title')}
      message={t('matches.started.message', { time: formatTimeOfDay(match.resultDueAt) })}
    >
      <MatchActionRow match={match} buttons={BUTTONS} />
    </NoticeCard>
  );
}
