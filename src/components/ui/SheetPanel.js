import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles, useTheme } from '../../theme';
import { ThemedText } from './ThemedText';

const HANDLE_WIDTH = 40;

function useHardwareBack(isEnabled, onBack) {
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, onBack]);
}

export function SheetPanel({ isVisible, title, onClose, onHidden, children }) {
  const { sizes } = useTheme();
  const insets = useSafeAreaInsets();
  const styles = useStyles(createStyles);
  const sheetRef = useRef(null);

  useHardwareBack(isVisible, onClose);

  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
      sheetRef.current.expand();
    } else {
      sheetRef.current.close();
    }
  }, [isVisible]);

  function handleClosed() {
    if (isVisible) {
      onClose();
    }
    onHidden();
  }

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={isVisible}
      aria-hidden={!isVisible}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, !isVisible && styles.closing]}
    >
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        enablePanDownToClose
        topInset={insets.top + sizes.header}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
        onClose={handleClosed}
      >
        <BottomSheetScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
          <View style={styles.content}>
            {title && (
              <ThemedText role="heading" variant="title" style={styles.title}>
                {title}
              </ThemedText>
            )}
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

// The library's backdrop, background and handle carry English accessibility labels by default.
function Backdrop({ style, ...backdropProps }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessibilityLabel={t('common.close')}
      accessibilityHint={t('common.closeSheetHint')}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, styles.backdrop]}
    />
  );
}

function Background({ style }) {
  const styles = useStyles(createStyles);

  return <View style={[style, styles.background]} />;
}

function Handle() {
  const styles = useStyles(createStyles);

  return <View style={styles.handle} />;
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    closing: { pointerEvents: 'none' },
    backdrop: { backgroundColor: colors.scrim },
    background: {
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.surface,
      pointerEvents: 'none',
    },
    handle: {
      alignSelf: 'center',
      width: HANDLE_WIDTH,
      height: spacing.xs,
      marginVertical: spacing.md,
      borderRadius: radii.full,
      backgroundColor: colors.outline,
    },
    content: { paddingHorizontal: spacing.screenMargin, paddingBottom: spacing.lg },
    title: { marginBottom: spacing.sm },
  });
