import { useTranslation } from 'react-i18next';

import { ButtonRow } from '../../../components/ui';
import { RulingType } from '../../../services/api';
import { joinDetails } from '../../../utils/formatters';
import { formatScoreline, getMatchSides } from '../../../utils/matches';
import { RulingButton } from '../RulingButton';
import { RulingControls } from '../RulingControls';
import { formatMatchTitle } from '../titles';
import { ClubRulingButton } from './ClubRulingButton';

function formatSubmission(t, match, submission) {
  const { winnerClubId } = submission;
  const outcome = winnerClubId
    ? t('matches.scorecard.win', { club: getMatchSides(match, winnerClubId).club.name })
    : t('matches.result.draw');
  const firstClubId = winnerClubId ?? match.homeClub.id;
  return joinDetails(outcome, formatScoreline({ ...match, result: submission }, firstClubId));
}

export function DisputeControls({ dispute }) {
  const { t } = useTranslation();
  const { match, submissions, canRule } = dispute;
  const resultChoices = submissions.map(submission => ({
    club: getMatchSides(match, submission.clubId).club,
    description: formatSubmission(t, match, submission),
  }));

  return (
    <RulingControls canRule={canRule}>
      {resultChoices.length > 0 && (
        <ClubRulingButton
          type={RulingType.ADOPT_RESULT}
          matchId={match.id}
          choices={resultChoices}
          variant="primary"
        />
      )}
      <ButtonRow>
        <RulingButton
          type={RulingType.ABANDON_MATCH}
          args={{ matchId: match.id, name: formatMatchTitle(t, match) }}
          variant="outline"
        />
        <ClubRulingButton
          type={RulingType.RECORD_NO_SHOW}
          matchId={match.id}
          choices={[{ club: match.homeClub }, { club: match.awayClub }]}
          variant="danger"
        />
      </ButtonRow>
    </RulingControls>
  );
}
