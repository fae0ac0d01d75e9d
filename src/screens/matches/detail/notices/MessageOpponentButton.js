import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/ui';

export function MessageOpponentButton({ onPress }) {
  const { t } = useTranslation();

  return (
    <Button
      label={t('challenges.banners.tellCaptain')}
      icon="message-text-outline"
      variant="tonal"
      size="small"
      onPress={onPress}
    />
  );
}
