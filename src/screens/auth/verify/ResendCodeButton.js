import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, TextSpan, ThemedText } from '../../../components/ui';
import { useFeedback } from '../../../hooks/useFeedback';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { getErrorMessage } from '../../../services/api';
import { useStyles } from '../../../theme';
import { useRemainingTime } from '../countdown';
import { useCodeRequest } from '../useCodeRequest';

/** A countdown until `resendTime`, then a button. `onRequested` gets the result of `sendCode`. */
export function ResendCodeButton({ phone, resendTime, onRequested }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { showError } = useFeedback();
  const isOffline = useIsOffline();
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
          t={t}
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
      disabled={isOffline}
      onPress={() => sendCode(phone).then(onRequested, error => showError(getErrorMessage(error)))}
    />
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    countdown: { paddingVertical: spacing.md },
  });
