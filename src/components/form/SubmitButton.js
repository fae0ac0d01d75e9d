import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useWriteRestriction } from '../../hooks/useWriteRestriction';
import { useStyles } from '../../theme';
import { Banner, Button } from '../ui';
import { RestrictionNote } from './RestrictionNote';

/**
 * The main `Button` of a `useSubmitForm` form, with the reason why it failed or is disabled.
 * After a failure that may be temporary, it reads "Retry" below `retryMessage`.
 */
export function SubmitButton({
  form,
  retryMessage,
  isAllowedWhenSuspended,
  disabled,
  ...buttonProps
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const restriction = useWriteRestriction({ isAllowedWhenSuspended });
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const { isRetryable, message } = errors.root?.server ?? {};
  const errorMessage = isRetryable ? (retryMessage ?? t('form.saveFailed')) : message;

  return (
    <View style={styles.container}>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <Button
        {...buttonProps}
        {...(isRetryable && { label: t('common.retry'), icon: 'refresh' })}
        isBusy={isSubmitting}
        disabled={restriction !== null || disabled}
        onPress={form.submit}
      />
      <RestrictionNote restriction={restriction} />
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    container: { gap: spacing.md },
  });
