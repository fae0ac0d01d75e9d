import { useTranslation } from 'react-i18next';

import { useShareLink } from '../../../hooks/useShareLink';
import { buildChallengeLink } from '../../../utils/links';
import { formatTerms } from './formatTerms';
import { getChallengeKind } from './getChallengeKind';

export function useChallengeSharing(challenge) {
  const { t } = useTranslation();
  const shareLink = useShareLink();
  const link = buildChallengeLink(challenge.id);
  const values = {
    ...formatTerms(challenge),
    ball: t(`challenges.terms.balls.${challenge.ballType}`),
    club: challenge.fromClub.name,
    opponent: challenge.toClub?.name,
  };

  function shareTerms() {
    const headline = t(`challenges.share.headlines.${getChallengeKind(challenge)}`, values);
    shareLink({ text: `${headline}\n${t('challenges.share.terms', values)}`, link });
  }

  function shareCancellation() {
    shareLink({ text: t('challenges.share.cancellation', values), link });
  }

  return { shareTerms, shareCancellation };
}
