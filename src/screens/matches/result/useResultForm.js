import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSubmitForm } from '../../../hooks/useSubmitForm';
import { Routes } from '../../../navigation/routes';
import { useSubmitResultMutation } from '../../../services/api';
import { getMatchSides } from '../../../utils/matches';
import { getWriteArgs } from '../matchSelectors';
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

export function useResultForm(match) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [submitResult] = useSubmitResultMutation();

  return useSubmitForm({
    defaultValues: buildDefaultValues(match),
    draftKey: `submitResult:${match.id}`,
    getConfirmation: values => buildWinnerConfirmation(t, match, parseResult(values)),
    onSubmit: values =>
      submitResult({
        ...getWriteArgs(match),
        body: buildSubmissionRequest(values, match.ownSide.squad),
      }).unwrap(),
    onSuccess: () => navigation.popTo(Routes.MATCH_DETAIL, { matchId: match.id }),
    successMessage: t('matches.result.sent'),
  });
}
