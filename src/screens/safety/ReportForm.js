import { useTranslation } from 'react-i18next';

import { FormField, FormTextField, SubmitButton } from '../../components/form';
import { Banner, FormLayout, NavigationHeader, RadioList } from '../../components/ui';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { limits, useCreateReportMutation, ViolationReason } from '../../services/api';
import { createTextRules } from '../../utils/validation';

const TEXT_LIMITS = limits.ReportRequest.text;
const REASON_ICONS = {
  [ViolationReason.ABUSE]: 'alert-octagon-outline',
  [ViolationReason.SPAM]: 'bullhorn-outline',
  [ViolationReason.FAKE]: 'incognito',
  [ViolationReason.OTHER]: 'dots-horizontal-circle-outline',
};

export function ReportForm({ targetType, targetId, targetName, onSuccess }) {
  const { t } = useTranslation();
  const [createReport] = useCreateReportMutation();
  const form = useSubmitForm({
    defaultValues: { reason: null, text: '' },
    draftKey: `report:${targetId}`,
    onSubmit: (values, idempotencyHeader) =>
      createReport({ body: { targetType, targetId, ...values }, ...idempotencyHeader }).unwrap(),
    onSuccess,
  });

  return (
    <FormLayout
      header={<NavigationHeader variant="close" title={t(`safety.report.titles.${targetType}`)} />}
      footer={
        <SubmitButton
          form={form}
          label={t('safety.report.submit')}
          retryMessage={t('safety.report.failed')}
        />
      }
    >
      <Banner icon="flag-outline" title={targetName} message={t('safety.report.confidential')} />
      <FormField
        as={ReasonField}
        control={form.control}
        name="reason"
        rules={{ required: t('safety.report.reasonRequired') }}
      />
      <FormTextField
        control={form.control}
        name="text"
        label={t('safety.report.text')}
        placeholder={t('safety.report.textPlaceholder')}
        hint={t('safety.report.emergency')}
        hintIcon="phone-outline"
        multiline
        characterLimit={TEXT_LIMITS.maxLength}
        rules={createTextRules(TEXT_LIMITS, t('form.maxLength', TEXT_LIMITS))}
      />
    </FormLayout>
  );
}

function ReasonField(fieldProps) {
  const { t } = useTranslation();
  const options = Object.values(ViolationReason).map(reason => ({
    value: reason,
    icon: REASON_ICONS[reason],
    label: t(`safety.report.reasons.${reason}`),
    description: t(`safety.report.reasonDescriptions.${reason}`),
  }));

  return <RadioList label={t('safety.report.reason')} options={options} {...fieldProps} />;
}
