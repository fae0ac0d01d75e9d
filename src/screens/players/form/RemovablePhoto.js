import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WriteButton } from '../../../components/form';
import { ProfileAvatar } from '../../../components/ProfileAvatar';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { api } from '../../../services/api';

/** The photo of a suspended `user`, who cannot save the form but may remove the photo. */
export function RemovablePhoto({ user }) {
  const { t } = useTranslation();
  const removePhoto = useWriteAction(api.endpoints.deleteProfilePhoto, {
    confirmation: {
      title: t('players.removePhoto.title'),
      message: t('players.removePhoto.message'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    },
    successMessage: t('players.removePhoto.success'),
    isAllowedWhenSuspended: true,
  });

  return (
    <View style={styles.container}>
      <ProfileAvatar player={user} size="hero" imageUrl={user.photoUrl} />
      {user.photoUrl && (
        <WriteButton
          action={removePhoto}
          label={t('players.removePhoto.label')}
          variant="text"
          size="small"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
});
