import { useTranslation } from 'react-i18next';

import { useShareLink } from '../../../hooks/useShareLink';
import { ChallengeStatus } from '../../../services/api';
import { buildChallengeLink } from '../../../utils/links';
import { formatTerms, formatTermsMessage } from '../../../utils/terms';
import { getChallengeKind } from './getChallengeKind';

export function isChallengeShareable({ status, hiddenReason }) {
  return status === ChallengeStatus.OPEN && !hiddenReason;
}

export function useChallengeSharing(challenge) {
  const { t } = useTranslation();
  const shareLink = useShareLink();
  const link = buildChallengeLink(challenge.id);
  const values = {
    ...formatTerms(challenge),
    club: challenge.fromClub.name,
    opponent: challenge.toClub?.name,
  };

  function shareTerms() {
    const headline = t(`challenges.share.headlines.${getChallengeKind(challenge)}`, values);
    shareLink({ text: `${headline}\n${formatTermsMessage(challenge)}`, link });
  }

  function shareCancellation() {
    shareLink({ text: t('challenges.share.cancellation', values), link });
  }

  return { shareTerms, shareCancellation };
}
