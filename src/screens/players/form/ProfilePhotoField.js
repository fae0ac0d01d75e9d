import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormField } from '../../../components/form';
import { PhotoField } from '../../../components/PhotoField';
import { Icon, RemoteImage } from '../../../components/ui';
import { useSignedInUser } from '../../../hooks/useSignedInUser';
import { avatarSizes, useStyles } from '../../../theme';

/** `size` is a key of `avatarSizes`. */
export function ProfilePhotoField({ control, size }) {
  const { t } = useTranslation();
  const { photoUrl } = useSignedInUser();

  return (
    <FormField
      as={PhotoField}
      control={control}
      name="photoChange"
      savedUrl={photoUrl}
      addLabel={t('players.form.addPhoto')}
      changeLabel={t('players.form.changePhoto')}
      renderPhoto={imageUrl => <PhotoPreview imageUrl={imageUrl} diameter={avatarSizes[size]} />}
    />
  );
}

/** The icon stays behind the image, for when `imageUrl` fails to load. */
function PhotoPreview({ imageUrl, diameter }) {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.circle, !imageUrl && styles.empty, { width: diameter, height: diameter }]}>
      <Icon name="camera-plus-outline" size="lg" color="primary" />
      {imageUrl && <RemoteImage url={imageUrl} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const createStyles = ({ colors, radii, sizes }) =>
  StyleSheet.create({
    circle: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radii.full,
      backgroundColor: colors.primaryContainer,
    },
    empty: { borderWidth: sizes.activeBorder, borderStyle: 'dashed', borderColor: colors.primary },
  });
