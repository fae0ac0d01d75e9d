import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PostChallengeButton } from '../../../components/CreateButtons';
import { Button } from '../../../components/ui';
import { useOpenDiscover } from '../../../hooks/useOpenDiscover';
import { DiscoverSegment, Routes } from '../../../navigation/routes';
import { ChallengeStatus } from '../../../services/api';
import { pickTerms } from '../../../utils/terms';
import { useChallengeSharing } from './useChallengeSharing';

/** The way forward from a challenge on which the viewer cannot act. */
export function NextStepButton({ challenge, actingClub }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openDiscover = useOpenDiscover();
  const { shareTerms } = useChallengeSharing(challenge);
  const { status, fromClub, match, successorId } = challenge;

  if (status === ChallengeStatus.OPEN && !challenge.hiddenReason) {
    return (
      <Button
        label={t('challenges.nextSteps.share')}
        icon="share-variant-outline"
        onPress={shareTerms}
      />
    );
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
  if (actingClub?.club.id === fromClub.id && !challenge.hiddenReason) {
    return (
      <PostChallengeButton
        label={t('challenges.nextSteps.postAgain')}
        params={{ fromClubId: fromClub.id, terms: pickTerms(challenge) }}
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
