import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SubmitButton } from '../../../components/form';
import { TextInputField, ThemedText } from '../../../components/ui';
import { useSubmitForm } from '../../../hooks/useSubmitForm';
import { Routes } from '../../../navigation/routes';
import { getErrorMessage } from '../../../services/api';
import { useCodeRequest } from '../useCodeRequest';
import { COUNTRY_CODE, formatPhoneInput, parsePhone } from './phoneInput';

export function PhoneForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sendCode, lastError } = useCodeRequest();
  const form = useSubmitForm({
    defaultValues: { phone: '' },
    onSubmit: ({ phone }) => sendCode(parsePhone(phone)),
    onSuccess: params => navigation.navigate(Routes.VERIFY_CODE, params),
  });

  return (
    <>
      <View>
        <ThemedText role="heading" variant="title">
          {t('auth.phone.title')}
        </ThemedText>
        <ThemedText variant="bodySmall" color="onSurfaceMuted">
          {t('auth.phone.subtitle')}
        </ThemedText>
      </View>
      <MobileNumberField form={form} />
      <SubmitButton
        form={form}
        label={t('auth.phone.submit')}
        retryMessage={lastError && getErrorMessage(lastError)}
      />
    </>
  );
}

// The input has no maxLength, which would cut a pasted number down to someone else's.
function MobileNumberField({ form }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control: form.control,
    name: 'phone',
    rules: { validate: text => parsePhone(text) !== null },
  });

  return (
    <TextInputField
      ref={field.ref}
      aria-label={t('auth.phone.label')}
      placeholder={t('auth.phone.label')}
      prefix={COUNTRY_CODE}
      isProminent
      inputMode="tel"
      autoComplete="tel"
      value={field.value}
      error={fieldState.error && t('auth.phone.invalid')}
      onChangeText={text => field.onChange(formatPhoneInput(text))}
      onSubmitEditing={form.submit}
    />
  );
}
