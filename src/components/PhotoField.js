import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useImagePicker } from '../hooks/useImagePicker';
import { useStyles } from '../theme';
import { ActionMenuSheet, ScalingPressable, ThemedText } from './ui';

/**
 * A photo that opens a menu to take, choose or remove it. `useSavePhoto` applies the value.
 *
 * @param {object} props
 * @param {{ image: object | null } | null} props.value Null while unchanged; a null `image` removes
 *   the saved photo.
 * @param {string} [props.savedUrl]
 * @param {(imageUrl: string | null) => React.ReactNode} props.renderPhoto
 */
export function PhotoField({
  value,
  onChange,
  savedUrl = null,
  addLabel,
  changeLabel,
  isLabelVisible = true,
  renderPhoto,
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const pickImage = useImagePicker();
  const imageUrl = value ? (value.image?.uri ?? null) : savedUrl;
  const label = imageUrl ? changeLabel : addLabel;

  async function selectImage(source) {
    const image = await pickImage(source);
    if (image) {
      onChange({ image });
    }
  }

  const actions = [
    { label: t('photoField.camera'), icon: 'camera-outline', onPress: () => selectImage('camera') },
    {
      label: t('photoField.library'),
      icon: 'image-outline',
      onPress: () => selectImage('library'),
    },
    imageUrl && {
      label: t('common.remove'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => onChange(savedUrl ? { image: null } : null),
    },
  ].filter(Boolean);

  return (
    <>
      <ScalingPressable
        aria-label={label}
        onPress={() => setIsMenuVisible(true)}
        style={styles.button}
      >
        {renderPhoto(imageUrl)}
        {isLabelVisible && (
          <ThemedText variant="bodySmall" weight="bold" color="primary">
            {label}
          </ThemedText>
        )}
      </ScalingPressable>
      <ActionMenuSheet
        isVisible={isMenuVisible}
        title={label}
        actions={actions}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    button: { alignSelf: 'center', alignItems: 'center', gap: spacing.iconGap },
  });
