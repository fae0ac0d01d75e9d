import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PostChallengeButton } from '../../../components/CreateButtons';
import { Button } from '../../../components/ui';
import { useOpenDiscover } from '../../../hooks/useOpenDiscover';
import { DiscoverSegment, Routes } from '../../../navigation/routes';
import { ChallengeStatus } from '../../../services/api';
import { pickTerms } from '../../../utils/terms';
import { ShareButton } from './actionButtons';
import { isChallengeShareable } from './useChallengeSharing';

/** Repeats the terms and the opponent, except that declined terms are offered to all clubs. */
function buildPostAgainParams(challenge) {
  return {
    fromClubId: challenge.fromClub.id,
    toClub: challenge.status === ChallengeStatus.DECLINED ? null : challenge.toClub,
    terms: pickTerms(challenge),
    preferredStartAt: challenge.startAt,
  };
}

/** The main button of a challenge that the viewer cannot answer. */
export function NextStepButton({ challenge, isSender }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openDiscover = useOpenDiscover();
  const { match, successorId, hiddenReason } = challenge;

  if (isChallengeShareable(challenge)) {
    return <ShareButton challenge={challenge} />;
  }
  if (match) {
    return (
      <Button
        label={t('common.viewMatch')}
        onPress={() => navigation.navigate(Routes.MATCH_DETAIL, { matchId: match.id })}
      />
    );
  }
  if (successorId) {
    return (
      <Button
        label={t('challenges.nextSteps.viewLatest')}
        onPress={() => navigation.replace(Routes.CHALLENGE_DETAIL, { challengeId: successorId })}
      />
    );
  }
  if (isSender && !hiddenReason) {
    return (
      <PostChallengeButton
        label={t('challenges.nextSteps.postAgain')}
        params={buildPostAgainParams(challenge)}
      />
    );
  }
  return (
    <Button
      label={t('challenges.nextSteps.findOthers')}
      variant="tonal"
      onPress={() => openDiscover(DiscoverSegment.CHALLENGES)}
    />
  );
}
