import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSubmitForm } from '../../../hooks/useSubmitForm';
import { Routes } from '../../../navigation/routes';
import { api, BallType, usePostChallengeMutation } from '../../../services/api';
import { listWeekendStartTimes, repeatStartTime } from '../../../utils/startTimes';
import { buildTermsRequest, buildTermValues } from '../termValues';

const FIRST_CHALLENGE_VALUES = {
  overs: '20',
  ballType: BallType.TENNIS,
  venue: null,
  entryFeeInr: '',
};

function buildInitialTermValues(terms) {
  if (!terms) {
    return { ...FIRST_CHALLENGE_VALUES, startAt: listWeekendStartTimes(Date.now())[0] };
  }
  return {
    ...buildTermValues(terms),
    ballType: terms.ballType,
    startAt: repeatStartTime(terms.startAt, Date.now()),
  };
}

/** @returns {import('../../../services/api/generated/types').ChallengeRequest} */
function buildChallengeRequest(values) {
  return {
    ...buildTermsRequest(values),
    fromClubId: values.fromClub.id,
    toClubId: values.isDirected ? values.toClub.id : null,
    ballType: values.ballType,
  };
}

export function usePostChallengeForm({ initialClub, toClub = null, rematchTerms, lastTerms }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [postChallenge] = usePostChallengeMutation();
  const [loadDefaults] = api.endpoints.getChallengeDefaults.useLazyQuery();
  const form = useSubmitForm({
    defaultValues: {
      ...buildInitialTermValues(rematchTerms ?? lastTerms),
      fromClub: initialClub,
      isDirected: toClub !== null,
      toClub,
      note: '',
    },
    draftKey: `postChallenge:${initialClub.id}:${toClub?.id ?? 'open'}`,
    onSubmit: (values, idempotencyHeader) =>
      postChallenge({ body: buildChallengeRequest(values), ...idempotencyHeader }).unwrap(),
    onSuccess: ({ id }) => navigation.replace(Routes.CHALLENGE_DETAIL, { challengeId: id }),
    successMessage: t('challenges.post.posted'),
  });

  function replaceUneditedValues(values) {
    for (const [name, value] of Object.entries(values)) {
      if (!form.getFieldState(name).isDirty) {
        form.resetField(name, { defaultValue: value });
      }
    }
  }

  /** Selects `club`, and fills the fields that the user has not edited with its last terms. */
  async function switchClub(club) {
    form.setValue('fromClub', club);
    const { data: defaults } = await loadDefaults({ clubId: club.id });
    if (defaults?.lastTerms && !rematchTerms) {
      replaceUneditedValues(buildInitialTermValues(defaults.lastTerms));
    }
  }

  return { form, switchClub };
}
