import { useTranslation } from 'react-i18next';

import { FormPlaceholder } from '../../components/form';
import { NavigationHeader } from '../../components/ui';
import { MatchAction } from '../../services/api';
import { formatDateTime } from '../../utils/dates';
import { FormUnavailableView } from './FormUnavailableView';
import { formatOutcome } from './matchFormatters';
import { MatchLoader } from './MatchLoader';
import { isActionAllowed } from './matchSelectors';
import { ResultForm } from './result/ResultForm';
import { buildDefaultValues } from './result/resultValues';

function getUnavailableReason({ ownSide, endReason }) {
  if (endReason) {
    return 'final';
  }
  return ownSide?.isCaptain ? 'notDue' : 'notCaptain';
}

export function SubmitResultScreen({ route }) {
  const { t } = useTranslation();

  return (
    <MatchLoader
      matchId={route.params.matchId}
      fallbackHeader={<NavigationHeader variant="close" title={t('matches.result.modes.submit')} />}
      placeholder={<FormPlaceholder />}
    >
      {match =>
        isActionAllowed(match, MatchAction.SUBMIT_RESULT) ? (
          // The key reinitializes the form when a newer result arrives; the draft keeps any edits.
          <ResultForm key={JSON.stringify(buildDefaultValues(match))} match={match} />
        ) : (
          <ResultUnavailableView match={match} />
        )
      }
    </MatchLoader>
  );
}

function ResultUnavailableView({ match }) {
  const { t } = useTranslation();
  const reason = getUnavailableReason(match);

  // Also reached when the server saved this form but its response was lost.
  if (match.result) {
    return (
      <FormUnavailableView
        matchId={match.id}
        title={formatOutcome(match, match.result)}
        message={t(`matches.scorecard.sources.${match.endReason}`)}
      />
    );
  }

  return (
    <FormUnavailableView
      matchId={match.id}
      title={t(`matches.result.unavailableTitles.${reason}`)}
      message={t(`matches.result.unavailableMessages.${reason}`, {
        time: formatDateTime(match.resultDueAt),
      })}
    />
  );
}
