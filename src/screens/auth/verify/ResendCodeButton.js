import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, TextSpan, ThemedText } from '../../../components/ui';
import { useFeedback } from '../../../hooks/useFeedback';
import { getErrorMessage } from '../../../services/api';
import { useStyles } from '../../../theme';
import { useRemainingTime } from '../countdown';
import { useCodeRequest } from '../useCodeRequest';

/** A countdown until `resendTime`, then a button. `onRequested` gets the result of `sendCode`. */
export function ResendCodeButton({ phone, resendTime, onRequested }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { showError } = useFeedback();
  const { sendCode, isSending } = useCodeRequest();
  const remainingTime = useRemainingTime(resendTime);

  if (remainingTime) {
    return (
      <ThemedText
        variant="bodySmall"
        color="onSurfaceMuted"
        align="center"
        isTabular
        style={styles.countdown}
      >
        <Trans
          i18nKey="auth.code.resendCountdown"
          values={{ remainingTime }}
          components={{ b: <TextSpan /> }}
        />
      </ThemedText>
    );
  }

  return (
    <Button
      variant="text"
      size="small"
      label={t('auth.code.resend')}
      isBusy={isSending}
      onPress={() => sendCode(phone).then(onRequested, error => showError(getErrorMessage(error)))}
    />
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    countdown: { paddingVertical: spacing.md },
  });
