import { useTranslation } from 'react-i18next';

import { useSubmitForm } from '../../../hooks/useSubmitForm';
import { useSubmitResultMutation } from '../../../services/api';
import { getMatchSides } from '../../../utils/matches';
import { getWriteArgs } from '../matchSelectors';
import { useOpenUpdatedMatch } from '../useOpenUpdatedMatch';
import { buildDefaultValues, buildSubmissionRequest, parseResult } from './resultValues';

/** Returns a dialog when the winner has no more runs than the loser, otherwise null. */
function buildWinnerConfirmation(t, match, { winnerClubId, homeRuns, awayRuns }) {
  const [winnerRuns, loserRuns] =
    winnerClubId === match.homeClub.id ? [homeRuns, awayRuns] : [awayRuns, homeRuns];
  if (winnerClubId === null || winnerRuns > loserRuns) {
    return null;
  }

  const { club, opponent } = getMatchSides(match, winnerClubId);
  const values = { winner: club.name, loser: opponent.name, winnerRuns, loserRuns };
  return {
    title: t('matches.result.winnerCheck.title', values),
    message: t('matches.result.winnerCheck.message', values),
    confirmLabel: t('matches.result.winnerCheck.confirm'),
    cancelLabel: t('matches.result.winnerCheck.cancel'),
  };
}

/** Returns a dialog when `attendedUserIds` is empty, otherwise null. */
function buildAttendanceConfirmation(t, { attendedUserIds }) {
  if (attendedUserIds.length > 0) {
    return null;
  }
  return {
    title: t('matches.attendance.emptyCheck.title'),
    message: t('matches.attendance.emptyCheck.message'),
    confirmLabel: t('matches.attendance.emptyCheck.confirm'),
    cancelLabel: t('matches.attendance.emptyCheck.cancel'),
    isDestructive: true,
  };
}

export function useResultForm(match) {
  const { t } = useTranslation();
  const openUpdatedMatch = useOpenUpdatedMatch();
  const [submitResult] = useSubmitResultMutation();

  return useSubmitForm({
    defaultValues: buildDefaultValues(match),
    draftKey: `submitResult:${match.id}`,
    listConfirmations: values =>
      [
        buildWinnerConfirmation(t, match, parseResult(values)),
        buildAttendanceConfirmation(t, values),
      ].filter(Boolean),
    onSubmit: values =>
      submitResult({
        ...getWriteArgs(match),
        body: buildSubmissionRequest(values, match.ownSide.squad),
      }).unwrap(),
    onSuccess: openUpdatedMatch,
    successMessage: t('matches.result.sent'),
  });
}
