import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '../../theme';
import { PhoneForm } from './signIn/PhoneForm';
import { SignInHero } from './signIn/SignInHero';
import { SignOutReasonBanner } from './signIn/SignOutReasonBanner';
import { TermsNotice } from './signIn/TermsNotice';

export function SignInScreen() {
  const insets = useSafeAreaInsets();
  const styles = useStyles(createStyles);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
      >
        <SignInHero />
        <View style={styles.panel}>
          <SignOutReasonBanner />
          <PhoneForm />
          <TermsNotice />
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const createStyles = ({ colors, borderRadii, spacing }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.surface },
    content: { flexGrow: 1 },
    panel: {
      gap: spacing.lg,
      marginTop: -borderRadii.sheet,
      padding: spacing.xxl,
      paddingBottom: spacing.lg,
      borderTopLeftRadius: borderRadii.sheet,
      borderTopRightRadius: borderRadii.sheet,
      backgroundColor: colors.surface,
    },
  });
