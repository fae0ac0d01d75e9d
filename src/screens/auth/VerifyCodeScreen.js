import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SubmitButton } from '../../components/form';
import { Banner, LabeledControl, NavigationHeader, Screen } from '../../components/ui';
import { useFeedback } from '../../hooks/useFeedback';
import { useStyles } from '../../theme';
import { CodeHeading } from './verify/CodeHeading';
import { ResendCodeButton } from './verify/ResendCodeButton';
import { useVerificationForm } from './verify/useVerificationForm';
import { VerificationCodeInput } from './verify/VerificationCodeInput';

export function VerifyCodeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { showSuccess } = useFeedback();
  const { phone, resendTime, isLimitReached } = route.params;
  const { form, canSubmit, retryMessage, ...fieldProps } = useVerificationForm(phone);

  function handleCodeRequested(params) {
    navigation.setParams(params);
    if (!params.isLimitReached) {
      form.reset();
      showSuccess(t('auth.code.resent'));
    }
  }

  return (
    <Screen>
      <NavigationHeader />
      <KeyboardAwareScrollView keyboardShouldPersistTaps="handled">
        <View style={styles.content}>
          <CodeHeading phone={phone} onChangePhone={() => navigation.goBack()} />
          {isLimitReached && <Banner tone="warning" message={t('errors.code_limit_reached')} />}
          <CodeField {...fieldProps} />
          <View style={styles.actions}>
            <SubmitButton
              form={form}
              label={t('auth.code.submit')}
              retryMessage={retryMessage}
              disabled={!canSubmit}
            />
            <ResendCodeButton
              phone={phone}
              resendTime={resendTime}
              onRequested={handleCodeRequested}
            />
          </View>
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

function CodeField({
  inputRef,
  code,
  error,
  remainingAttemptCount,
  remainingLockoutTime,
  changeCode,
}) {
  const { t } = useTranslation();

  function formatAttemptLimit() {
    if (remainingLockoutTime) {
      return t('auth.code.lockoutCountdown', { remainingTime: remainingLockoutTime });
    }
    return remainingAttemptCount
      ? t('auth.code.remainingAttempts', { count: remainingAttemptCount })
      : null;
  }

  return (
    <LabeledControl error={error} counter={formatAttemptLimit()}>
      <VerificationCodeInput
        ref={inputRef}
        value={code}
        isInvalid={Boolean(error)}
        onChange={changeCode}
      />
    </LabeledControl>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    content: { gap: spacing.md, paddingVertical: spacing.sm, paddingHorizontal: spacing.xxl },
    actions: { gap: spacing.xs, marginTop: spacing.sm },
  });
