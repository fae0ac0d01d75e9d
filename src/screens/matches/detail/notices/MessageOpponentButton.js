import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/ui';

export function MessageOpponentButton({ onPress }) {
  const { t } = useTranslation();

  return (
    <Button
      label={t('matches.contact.messageCaptain')}
      icon="message-text-outline"
      variant="tonal"
      size="small"
      onPress={onPress}
    />
  );
}
