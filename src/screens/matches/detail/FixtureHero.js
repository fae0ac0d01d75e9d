import { useTranslation } from 'react-i18next';

import { ClubMatchup } from '../../../components/ClubMatchup';
import { StatStrip, StatusBadge } from '../../../components/ui';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { formatEntryFee } from '../../../utils/formatters';
import { isInProgress } from '../matchSelectors';
import { MatchStatusBadge } from '../MatchStatusBadge';

export function FixtureHero({ match, onClubPress }) {
  const { t } = useTranslation();

  return (
    <>
      <ClubMatchup
        homeClub={match.homeClub}
        awayClub={match.awayClub}
        startAt={match.startAt}
        logoSize="xxl"
        badge={<FixtureBadge match={match} />}
        onClubPress={onClubPress}
      />
      <StatStrip
        hasEqualColumns
        stats={[
          { value: match.overs, label: t('cricket.terms.overs') },
          { value: t(`cricket.ballTypes.${match.ballType}`), label: t('cricket.terms.ball') },
          { value: formatEntryFee(match.entryFeeInr), label: t('challenges.terms.entryFee') },
        ]}
      />
    </>
  );
}

function FixtureBadge({ match }) {
  const { t } = useTranslation();
  const now = useCurrentTime();

  if (match.ownSide?.noShowClaim && !match.disputeReason && !match.endReason) {
    return <StatusBadge label={t('matches.noShow.badge')} tone="warning" />;
  }
  if (isInProgress(match, now)) {
    return <StatusBadge label={t('matches.started.badge')} tone="highlight" />;
  }
  return <MatchStatusBadge status={match.status} />;
}
