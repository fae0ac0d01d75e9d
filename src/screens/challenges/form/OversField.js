import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, LabeledControl, TextInputField } from '../../../components/ui';
import { limits } from '../../../services/api';
import { useStyles } from '../../../theme';
import { createWholeNumberRules } from '../../../utils/validation';

const OVERS_LIMIT = limits.ChallengeRequest.overs;
const PRESET_OVERS = ['8', '10', '12', '15', '20'];
const INPUT_WIDTH = 60;

export function OversField({ control }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { field, fieldState } = useController({
    control,
    name: 'overs',
    rules: createWholeNumberRules(OVERS_LIMIT, t('challenges.form.oversRange', OVERS_LIMIT)),
  });

  return (
    <LabeledControl label={t('cricket.terms.overs')} error={fieldState.error?.message}>
      <View style={styles.row}>
        <TextInputField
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
        {PRESET_OVERS.map(overs => (
          <Chip
            key={overs}
            role="radio"
            label={overs}
            isSelected={overs === field.value}
            onPress={() => field.onChange(overs)}
          />
        ))}
      </View>
    </LabeledControl>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      // A wider minimum gap would not fit five of Android's 48-point targets on a 360-point screen.
      columnGap: spacing.xs,
    },
    input: { width: INPUT_WIDTH, marginRight: spacing.xs },
  });
