import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TappaWordmark } from '../../../components/TappaWordmark';
import {
  ChoiceChips,
  HeroSurface,
  LightStatusBar,
  TextSpan,
  ThemedText,
  useIsShortWindow,
} from '../../../components/ui';
import { usePreferences } from '../../../hooks/usePreferences';
import { LANGUAGE_OPTIONS } from '../../../locales';
import { useStyles } from '../../../theme';
import { BouncingBallScene } from './BouncingBallScene';

const HEADLINE_MAX_WIDTH = 290;

/** Shrinks to its first row while the keyboard is open, so that the form fits above it. */
export function SignInHero() {
  const insets = useSafeAreaInsets();
  const styles = useStyles(createStyles);
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);

  return (
    <HeroSurface style={[styles.hero, { paddingTop: insets.top }]}>
      <LightStatusBar />
      <View style={styles.header}>
        <TappaWordmark />
        <LanguageChips />
      </View>
      {!isKeyboardVisible && (
        <>
          <Headline />
          <BouncingBallScene />
        </>
      )}
    </HeroSurface>
  );
}

function LanguageChips() {
  const { language, updatePreferences } = usePreferences();

  return (
    <ChoiceChips
      options={LANGUAGE_OPTIONS}
      value={language}
      onChange={value => updatePreferences({ language: value })}
    />
  );
}

// The text is already large, and scaling it would push the form below the screen.
function Headline() {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.headline}>
      <ThemedText variant={isShortWindow ? 'score' : 'display'} allowFontScaling={false}>
        <Trans
          t={t}
          i18nKey="auth.headline"
          components={{ highlight: <TextSpan weight="extraBold" color="highlight" /> }}
        />
      </ThemedText>
    </View>
  );
}

const createStyles = ({ borderRadii, spacing }) =>
  StyleSheet.create({
    // The form's panel overlaps the bottom padding.
    hero: { flexGrow: 1, paddingBottom: borderRadii.sheet },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.sm,
      paddingVertical: spacing.md,
      paddingHorizontal: spacing.xxl,
    },
    headline: {
      flexGrow: 1,
      justifyContent: 'center',
      maxWidth: HEADLINE_MAX_WIDTH,
      marginHorizontal: spacing.xxl,
    },
  });
