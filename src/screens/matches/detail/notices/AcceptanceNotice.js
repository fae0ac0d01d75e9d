import { useTranslation } from 'react-i18next';

import { useMatchSharing } from '../useMatchSharing';
import { MessageOpponentButton } from './MessageOpponentButton';
import { NoticeCard } from './NoticeCard';

export function AcceptanceNotice({ match }) {
  const { t } = useTranslation();
  const { shareAcceptance } = useMatchSharing(match);

  return (
    <NoticeCard
      icon="handshake-outline"
      tone="highlight"
      title={t('matches.acceptance.title')}
      message={t('matches.acceptance.message')}
    >
      <MessageOpponentButton onPress={shareAcceptance} />
    </NoticeCard>
  );
}
