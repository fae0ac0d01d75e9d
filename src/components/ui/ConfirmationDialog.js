import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { useStyles } from '../../theme';
import { Button } from './Button';
import { ThemedText } from './ThemedText';

/** Asks before a destructive or binding action. `children` go below `message`. */
export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onCancel}
        overlayAccessibilityLabel={t('common.close')}
        contentContainerStyle={styles.container}
      >
        <View role="dialog" aria-label={title} style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.content}>
            <ThemedText role="heading" variant="title">
              {title}
            </ThemedText>
            <ThemedText color="onSurfaceVariant">{message}</ThemedText>
            {children}
          </ScrollView>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={onConfirm}
          />
          <Button label={cancelLabel ?? t('common.cancel')} variant="outline" onPress={onCancel} />
        </View>
      </Modal>
    </Portal>
  );
}

const createStyles = ({ colors, borderRadii, sizes, spacing }) =>
  StyleSheet.create({
    container: {
      maxHeight: '90%',
      marginHorizontal: spacing.xxl,
      borderWidth: sizes.border,
      borderColor: colors.outline,
      borderRadius: borderRadii.sheet,
      backgroundColor: colors.surface,
    },
    dialog: { flexShrink: 1, gap: spacing.sm, padding: spacing.xxl },
    content: { gap: spacing.md, paddingBottom: spacing.lg },
  });
