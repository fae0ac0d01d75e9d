import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSubmitForm } from '../../../hooks/useSubmitForm';
import { Routes } from '../../../navigation/routes';
import { api, BallType, usePostChallengeMutation } from '../../../services/api';
import { isExpiringSoon, listWeekendStartTimes, repeatStartTime } from '../../../utils/startTimes';
import { buildTermsRequest, buildTermValues } from '../termValues';

const FIRST_CHALLENGE_VALUES = {
  overs: '20',
  ballType: BallType.TENNIS,
  venue: null,
  entryFeeInr: '',
};

function buildInitialTermValues(terms, preferredStartAt) {
  if (!terms) {
    return { ...FIRST_CHALLENGE_VALUES, startAt: listWeekendStartTimes(Date.now())[0] };
  }
  const isPreferredStartValid = preferredStartAt && !isExpiringSoon(preferredStartAt, Date.now());
  return {
    ...buildTermValues(terms),
    ballType: terms.ballType,
    startAt: isPreferredStartValid ? preferredStartAt : repeatStartTime(terms.startAt, Date.now()),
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

/**
 * @param {object} options
 * @param {object} [options.terms] The terms of a match or challenge to repeat.
 * @param {object} [options.lastTerms] The club's last posted terms, used without `terms`.
 * @param {string} [options.preferredStartAt] Used while an opponent has time to answer. Otherwise
 *   the start is the next one on the terms' weekday and time.
 */
export function usePostChallengeForm({
  initialClub,
  toClub = null,
  terms,
  lastTerms,
  preferredStartAt,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [postChallenge] = usePostChallengeMutation();
  const [loadDefaults] = api.endpoints.getChallengeDefaults.useLazyQuery();
  const form = useSubmitForm({
    defaultValues: {
      ...buildInitialTermValues(terms ?? lastTerms, preferredStartAt),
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
    form.setValue('fromClub', club, { shouldDirty: true });
    const { data: defaults } = await loadDefaults({ clubId: club.id });
    if (defaults?.lastTerms && !terms) {
      replaceUneditedValues(buildInitialTermValues(defaults.lastTerms));
    }
  }

  return { form, switchClub };
}
