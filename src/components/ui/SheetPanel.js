import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { animations, useStyles, useTheme } from '../../theme';
import { ThemedText } from './ThemedText';
import { useHardwareBack } from './useHardwareBack';

const HANDLE_WIDTH = 40;

// The library renders `handleComponent` above the scroll view, without props from its caller.
const HeaderContext = createContext(null);

export function SheetPanel({ isVisible, title, toolbar, onClose, onHidden, children }) {
  const { sizes } = useTheme();
  const insets = useSafeAreaInsets();
  const styles = useStyles(createStyles);
  const sheetRef = useRef(null);
  const [hasOpened, setHasOpened] = useState(false);

  useHardwareBack(isVisible, onClose);

  // The library ignores close() until it has measured the content, so hasOpened repeats the call.
  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
      sheetRef.current.expand();
    } else {
      sheetRef.current.close();
    }
  }, [hasOpened, isVisible]);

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
      <Backdrop isVisible={isVisible} onPress={onClose} />
      <HeaderContext value={{ title, toolbar }}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          enablePanDownToClose
          topInset={insets.top + sizes.header}
          backgroundComponent={Background}
          handleComponent={Header}
          onChange={() => setHasOpened(true)}
          onClose={handleClosed}
        >
          <BottomSheetScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
            <View style={styles.content}>{children}</View>
          </BottomSheetScrollView>
        </BottomSheet>
      </HeaderContext>
    </View>
  );
}

function Backdrop({ isVisible, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(isVisible ? 1 : 0, { duration: animations.fadeDurationMs }));
  }, [isVisible, opacity]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={onPress}
        style={styles.backdrop}
      />
    </Animated.View>
  );
}

// The library's background and handle carry English accessibility labels.
function Background({ style }) {
  const styles = useStyles(createStyles);

  return <View style={[style, styles.background]} />;
}

function Header() {
  const { title, toolbar } = useContext(HeaderContext);
  const styles = useStyles(createStyles);

  return (
    <View style={styles.header}>
      <View style={styles.handle} />
      {title && (
        <ThemedText role="heading" variant="title" style={styles.title}>
          {title}
        </ThemedText>
      )}
      {toolbar}
    </View>
  );
}

const createStyles = ({ colors, borderRadii, sizes, spacing }) =>
  StyleSheet.create({
    closing: { pointerEvents: 'none' },
    backdrop: { flex: 1, backgroundColor: colors.scrim },
    background: {
      borderTopWidth: sizes.border,
      borderColor: colors.outline,
      borderTopLeftRadius: borderRadii.sheet,
      borderTopRightRadius: borderRadii.sheet,
      backgroundColor: colors.surface,
      pointerEvents: 'none',
    },
    header: { paddingHorizontal: spacing.screenMargin },
    handle: {
      alignSelf: 'center',
      width: HANDLE_WIDTH,
      height: spacing.xs,
      marginVertical: spacing.md,
      borderRadius: borderRadii.full,
      backgroundColor: colors.outline,
    },
    content: { paddingHorizontal: spacing.screenMargin, paddingBottom: spacing.lg },
    title: { marginBottom: spacing.sm },
  });
