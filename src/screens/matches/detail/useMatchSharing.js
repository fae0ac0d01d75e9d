import { useTranslation } from 'react-i18next';

import { useShareLink } from '../../../hooks/useShareLink';
import { formatDate } from '../../../utils/dates';
import { formatScore } from '../../../utils/formatters';
import { buildMatchLink } from '../../../utils/links';
import { formatTerms, formatTermsMessage } from '../../../utils/terms';
import { formatOutcome } from '../matchFormatters';

export function useMatchSharing(match) {
  const { t } = useTranslation();
  const shareLink = useShareLink();
  const values = { ...formatTerms(match), home: match.homeClub.name, away: match.awayClub.name };

  function shareLines(lines, viewRef) {
    return shareLink({ text: lines.join('\n'), link: buildMatchLink(match.id), viewRef });
  }

  /** With `viewRef` it attaches an image of that view. */
  function shareResult(viewRef) {
    const { homeRuns, homeWickets, awayRuns, awayWickets } = match.result;
    const scores = t('matches.share.scores', {
      ...values,
      homeScore: formatScore(homeRuns, homeWickets),
      awayScore: formatScore(awayRuns, awayWickets),
      date: formatDate(match.startAt),
    });
    return shareLines([formatOutcome(match, match.result), scores], viewRef);
  }

  function shareMatch() {
    return match.result
      ? shareResult()
      : shareLines([
          t(`matches.share.headlines.${match.status}`, values),
          formatTermsMessage(match),
        ]);
  }

  function shareAcceptance() {
    return shareLines([t('matches.share.acceptance', values), formatTermsMessage(match)]);
  }

  function shareCancellation() {
    return shareLines([t('matches.share.cancellation', values)]);
  }

  return { shareMatch, shareResult, shareAcceptance, shareCancellation };
}
