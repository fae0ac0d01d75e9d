import { useTranslation } from 'react-i18next';

import { IconTile, ListCard, ListItem } from '../../../components/ui';
import { useSignedInUser } from '../../../hooks/useSignedInUser';

export function DeletionEffects() {
  const { t } = useTranslation();
  const { suspension } = useSignedInUser();

  return (
    <ListCard>
      <ListItem
        leading={<IconTile icon="account-remove-outline" tone="error" />}
        title={t('settings.deletion.removedTitle')}
        subtitle={t('settings.deletion.removedMessage')}
      />
      <ListItem
        leading={<IconTile icon="scoreboard-outline" />}
        title={t('settings.deletion.keptTitle')}
        subtitle={t('settings.deletion.keptMessage')}
      />
      {suspension && (
        <ListItem
          leading={<IconTile icon="account-clock-outline" tone="warning" />}
          title={t('settings.deletion.suspensionTitle')}
          subtitle={t('settings.deletion.suspensionMessage')}
        />
      )}
    </ListCard>
  );
}
