import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RestrictionNote } from '../../../components/form';
import { ActionBar, ButtonRow, ThemedText } from '../../../components/ui';
import { useWriteRestriction } from '../../../hooks/useWriteRestriction';
import { ChallengeAction } from '../../../services/api';
import { useStyles } from '../../../theme';
import { ClubSwitcher } from '../ClubSwitcher';
import { AcceptButton, CancelButton, CounterButton, DeclineButton } from './actionButtons';
import { NextStepButton } from './NextStepButton';

// In display order.
const ACTION_BUTTONS = [
  [ChallengeAction.CANCEL, CancelButton],
  [ChallengeAction.DECLINE, DeclineButton],
  [ChallengeAction.COUNTER, CounterButton],
  [ChallengeAction.ACCEPT, AcceptButton],
];

/** The actions that the server allows for `actingClub`, which is one of `clubs`. */
export function ChallengeActionBar({ challenge, actingClub, clubs, onClubChange }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const restriction = useWriteRestriction();
  const buttons = ACTION_BUTTONS.filter(([action]) => actingClub?.allowedActions.includes(action));

  if (buttons.length === 0) {
    return (
      <ActionBar>
        <NextStepButton challenge={challenge} actingClub={actingClub} />
      </ActionBar>
    );
  }

  return (
    <ActionBar>
      {clubs.length > 1 && (
        <View style={styles.clubRow}>
          <ThemedText variant="label" color="onSurfaceVariant">
            {t('challenges.detail.answeringFor')}
          </ThemedText>
          <View style={styles.switcher}>
            <ClubSwitcher clubs={clubs} selectedClub={actingClub.club} onChange={onClubChange} />
          </View>
        </View>
      )}
      <ButtonRow>
        {buttons.map(([action, ActionButton]) => (
          <ActionButton key={action} challenge={challenge} actingClub={actingClub} />
        ))}
      </ButtonRow>
      <RestrictionNote restriction={restriction} />
    </ActionBar>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    clubRow: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.md,
      marginVertical: -spacing.xs,
    },
    switcher: { flexShrink: 1 },
  });
