import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ProfileAvatar } from '../../components/ProfileAvatar';
import { Button, ListCard, ListItem } from '../../components/ui';
import { useSignedInUser } from '../../hooks/useSignedInUser';
import { Routes } from '../../navigation/routes';
import { useStyles } from '../../theme';
import { formatPhone } from '../../utils/formatters';

export function OwnProfileCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const user = useSignedInUser();
  const openProfile = () => navigation.navigate(Routes.PLAYER_PROFILE, { playerId: user.id });

  return (
    <ListCard>
      <ListItem
        leading={<ProfileAvatar player={user} size="lg" />}
        title={user.displayName}
        subtitle={formatPhone(user.phone)}
        onPress={openProfile}
        action={
          <Button
            label={t('common.edit')}
            aria-label={t('common.editProfile')}
            variant="text"
            size="small"
            onPress={() => navigation.navigate(Routes.EDIT_PROFILE)}
          />
        }
        style={styles.identity}
      />
      <ListItem icon="chart-box-outline" title={t('settings.ownProfile')} onPress={openProfile} />
    </ListCard>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    identity: { paddingVertical: spacing.xs },
  });
