import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsOwnClub } from '../hooks/useIsOwnClub';
import { Routes } from '../navigation/routes';
import { ChallengeCard } from './ChallengeCard';
import { StatusBadge } from './ui';

/**
 * @param {object} props
 * @param {import('../services/api/generated/types').ChallengeSummary} props.challenge
 */
export function NearbyChallengeCard({ challenge, isCompact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwnClub = useIsOwnClub(challenge.fromClub.id);

  return (
    <ChallengeCard
      challenge={challenge}
      isCompact={isCompact}
      badge={
        isOwnClub ? <StatusBadge tone="solid" label={t('discover.cards.ownChallenge')} /> : null
      }
      onPress={() => navigation.navigate(Routes.CHALLENGE_DETAIL, { challengeId: challenge.id })}
    />
  );
}
