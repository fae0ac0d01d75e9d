import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormField } from '../../../components/form';
import { PhotoField } from '../../../components/PhotoField';
import { Icon, RemoteImage } from '../../../components/ui';
import { useSignedInUser } from '../../../hooks/useSignedInUser';
import { avatarSizes, useStyles } from '../../../theme';

/** `isCompact` draws a smaller photo without its label, to fit beside a heading. */
export function ProfilePhotoField({ control, isCompact = false }) {
  const { t } = useTranslation();
  const { photoUrl } = useSignedInUser();
  const diameter = isCompact ? avatarSizes.xxl : avatarSizes.hero;

  return (
    <FormField
      as={PhotoField}
      control={control}
      name="photoChange"
      savedUrl={photoUrl}
      addLabel={t('players.form.addPhoto')}
      changeLabel={t('players.form.changePhoto')}
      isLabelVisible={!isCompact}
      renderPhoto={imageUrl => <PhotoPreview imageUrl={imageUrl} diameter={diameter} />}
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

const createStyles = ({ colors, borderRadii, sizes }) =>
  StyleSheet.create({
    circle: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: borderRadii.full,
      backgroundColor: colors.primaryContainer,
    },
    empty: { borderWidth: sizes.activeBorder, borderStyle: 'dashed', borderColor: colors.primary },
  });
