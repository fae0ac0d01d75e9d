import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChoiceChips, Field, TextField } from '../../../components/ui';
import { limits } from '../../../services/api';
import { useStyles } from '../../../theme';
import { createWholeNumberRules } from '../../../utils/validation';

const OVERS_LIMIT = limits.ChallengeRequest.overs;
const PRESET_OPTIONS = ['8', '10', '12', '15', '20'].map(overs => ({ value: overs, label: overs }));
const INPUT_WIDTH = 64;

export function OversField({ control }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { field, fieldState } = useController({
    control,
    name: 'overs',
    rules: createWholeNumberRules(OVERS_LIMIT, t('challenges.form.oversRange', OVERS_LIMIT)),
  });

  return (
    <Field label={t('cricket.terms.overs')} error={fieldState.error?.message}>
      <View style={styles.row}>
        <TextField
          ref={field.ref}
          aria-label={t('cricket.terms.overs')}
          value={field.value}
          isInvalid={fieldState.invalid}
          keyboardType="number-pad"
          returnKeyType="done"
          selectTextOnFocus
          align="center"
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          style={styles.input}
        />
        <ChoiceChips options={PRESET_OPTIONS} value={field.value} onChange={field.onChange} />
      </View>
    </Field>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    input: { width: INPUT_WIDTH },
  });
