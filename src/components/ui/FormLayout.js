import { createContext, useCallback, useContext, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '../../theme';
import { ActionBar } from './ActionBar';
import { Screen } from './Screen';

// Keeps the rest of the focused field and its error message above the footer.
const CARET_CLEARANCE = 48;
export const FIELD_TOP_CLEARANCE = 8;

const ScrollToFieldContext = createContext(null);

/** Returns `scrollToField(fieldView)` of the enclosing `FormLayout`, or null outside one. */
export function useScrollToField() {
  return useContext(ScrollToFieldContext);
}

/** A form screen: `header`, scrolling fields, and a `footer` that stays above the keyboard. */
export function FormLayout({ header, footer, children }) {
  const insets = useSafeAreaInsets();
  const styles = useStyles(createStyles);
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollViewRef = useRef(null);
  const fieldsRef = useRef(null);
  const scrollToField = useCallback(
    fieldView =>
      fieldView.measureLayout(fieldsRef.current, (x, y) =>
        scrollViewRef.current?.scrollTo({ y: y - FIELD_TOP_CLEARANCE }),
      ),
    [],
  );

  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight - insets.bottom + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={fieldsRef} style={styles.fields}>
          <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ActionBar onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </ActionBar>
      </KeyboardStickyView>
    </Screen>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    fields: {
      gap: spacing.lg,
      paddingTop: spacing.xs,
      paddingBottom: spacing.xxl,
      paddingHorizontal: spacing.screenMargin,
    },
  });
