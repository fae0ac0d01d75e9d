import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClubLogo } from '../../../components/ClubLogo';
import { FormTextField } from '../../../components/form';
import { Card, LabeledControl, ThemedText } from '../../../components/ui';
import { limits } from '../../../services/api';
import { useStyles } from '../../../theme';
import { createWholeNumberRules } from '../../../utils/validation';

const RUNS_FIELD_WIDTH = 76;
const WICKETS_FIELD_WIDTH = 60;
// The inputs leave the name about 95 points, in which larger text would split a word.
const MAX_NAME_FONT_SCALE = 1.1;

export function ScoreFields({ match, form }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <LabeledControl>
      <View style={styles.labels}>
        <ThemedText variant="label" color="onSurfaceVariant">
          {t('matches.result.scores')}
        </ThemedText>
        <ThemedText variant="label" color="onSurfaceVariant">
          {t('matches.result.scoreFormat')}
        </ThemedText>
      </View>
      <Card style={styles.card}>
        <ClubScore
          form={form}
          club={match.homeClub}
          runsName="homeRuns"
          wicketsName="homeWickets"
          nextName="awayRuns"
        />
        <ClubScore
          form={form}
          club={match.awayClub}
          runsName="awayRuns"
          wicketsName="awayWickets"
        />
      </Card>
    </LabeledControl>
  );
}

function ClubScore({ form, club, runsName, wicketsName, nextName }) {
  const styles = useStyles(createStyles);
  const { errors } = useFormState({ control: form.control });

  return (
    <LabeledControl error={(errors[runsName] ?? errors[wicketsName])?.message}>
      <View style={styles.row}>
        <ClubLogo club={club} size="sm" />
        <ThemedText
          variant="rowTitle"
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
          style={styles.name}
        >
          {club.name}
        </ThemedText>
        <ScoreInput form={form} club={club} unit="runs" name={runsName} nextName={wicketsName} />
        <ThemedText aria-hidden variant="title" weight="regular" color="onSurfaceMuted">
          /
        </ThemedText>
        <ScoreInput form={form} club={club} unit="wickets" name={wicketsName} nextName={nextName} />
      </View>
    </LabeledControl>
  );
}

// The input is too narrow for its error message, which the enclosing row shows.
function ScoreInput({ form, club, unit, name, nextName }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { errors } = useFormState({ control: form.control, name });
  const limit = limits.SubmissionRequest[name];

  return (
    <FormTextField
      control={form.control}
      name={name}
      rules={createWholeNumberRules(limit, t(`matches.result.ranges.${unit}`, limit))}
      aria-label={t(`matches.result.inputLabels.${unit}`, { club: club.name })}
      error={undefined}
      isInvalid={name in errors}
      isProminent
      align="center"
      keyboardType="number-pad"
      selectTextOnFocus
      returnKeyType={nextName ? 'next' : 'done'}
      submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={nextName && (() => form.setFocus(nextName))}
      style={styles[unit]}
    />
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    labels: { flexDirection: 'row', justifyContent: 'space-between' },
    card: { gap: spacing.md },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.iconGap },
    name: { flex: 1, marginLeft: spacing.xxs },
    runs: { width: RUNS_FIELD_WIDTH },
    wickets: { width: WICKETS_FIELD_WIDTH },
  });
