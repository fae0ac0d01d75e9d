import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile, ListCard, ListItem } from '../../components/ui';
import { Routes } from '../../navigation/routes';

/** Leads to the `count` challenges that the user's clubs have sent and nobody has answered. */
export function SentChallenges({ count }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (count === 0) {
    return null;
  }

  return (
    <ListCard>
      <ListItem
        leading={<IconTile icon="clock-outline" />}
        title={t('home.sent.title', { count })}
        subtitle={t('home.sent.status')}
        onPress={() => navigation.navigate(Routes.USER_CHALLENGES)}
      />
    </ListCard>
  );
}
