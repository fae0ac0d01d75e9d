import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ClubVenueField } from '../../../components/ClubVenueField';
import { FormField, FormTextField } from '../../../components/form';
import { StartTimeField } from '../../../components/StartTimeField';
import { Banner } from '../../../components/ui';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { limits } from '../../../services/api';
import { formatEntryFee } from '../../../utils/formatters';
import { isExpiringSoon, isStartTooSoon, START_TIME_RULES } from '../../../utils/startTimes';
import { createTextRules, createWholeNumberRules } from '../../../utils/validation';
import { normalizeEntryFee } from '../termValues';
import { OversField } from './OversField';

const { entryFeeInr: ENTRY_FEE_LIMIT, note: NOTE_LIMIT } = limits.ChallengeRequest;

/** The fields that a challenge and a counter share. `clubId` selects the recent venues. */
export function TermFields({ control, clubId, ballField, proposedStartAt }) {
  const { t } = useTranslation();

  return (
    <>
      <FormField
        as={StartTimeField}
        control={control}
        name="startAt"
        proposedStartAt={proposedStartAt}
        rules={START_TIME_RULES}
      />
      <ExpiryWarning control={control} />
      <OversField control={control} />
      {ballField}
      <ClubVenueField control={control} clubId={clubId} />
      <EntryFeeField control={control} />
      <FormTextField
        control={control}
        name="note"
        label={t('challenges.form.note')}
        placeholder={t('challenges.form.notePlaceholder')}
        multiline
        characterLimit={NOTE_LIMIT.maxLength}
        rules={createTextRules(NOTE_LIMIT, t('form.maxLength', NOTE_LIMIT))}
      />
    </>
  );
}

function ExpiryWarning({ control }) {
  const { t } = useTranslation();
  const startAt = useWatch({ control, name: 'startAt' });
  const now = useCurrentTime();

  if (isStartTooSoon(startAt, now) || !isExpiringSoon(startAt, now)) {
    return null;
  }
  return <Banner tone="warning" icon="timer-sand" message={t('challenges.form.expiryWarning')} />;
}

function EntryFeeField({ control }) {
  const { t } = useTranslation();
  const { validate } = createWholeNumberRules(
    ENTRY_FEE_LIMIT,
    t('challenges.form.entryFeeRange', { maximum: formatEntryFee(ENTRY_FEE_LIMIT.maximum) }),
  );

  return (
    <FormTextField
      control={control}
      name="entryFeeInr"
      label={t('challenges.terms.entryFee')}
      prefix="₹"
      placeholder={t('formats.free')}
      hint={t('challenges.form.entryFeeHint')}
      keyboardType="number-pad"
      returnKeyType="done"
      rules={{ validate: text => validate(normalizeEntryFee(text)) }}
    />
  );
}
