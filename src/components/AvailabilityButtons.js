import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useWriteAction } from '../hooks/useWriteAction';
import { useWriteRestriction } from '../hooks/useWriteRestriction';
import { api } from '../services/api';
import { useStyles } from '../theme';
import { RestrictionNote, WriteButton } from './form';
import { Button, ButtonRow, Icon, ThemedText } from './ui';

/**
 * A member's one-tap answer for a match. `available` is null until they have answered, and
 * `canAnswer` is false once the answer is final.
 */
export function AvailabilityButtons({ matchId, clubId, available, canAnswer, size = 'small' }) {
  const [isChanging, setIsChanging] = useState(false);

  if (!canAnswer) {
    return available === null ? null : <AnswerStatus available={available} />;
  }

  if (available === null || isChanging) {
    return (
      <AnswerButtons
        matchId={matchId}
        clubId={clubId}
        size={size}
        onSettled={() => setIsChanging(false)}
      />
    );
  }

  return <AnswerStatus available={available} onChangePress={() => setIsChanging(true)} />;
}

function AnswerButtons({ matchId, clubId, size, onSettled }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const accept = useWriteAction(api.endpoints.answerAvailability, {
    successMessage: t('availability.accepted'),
  });
  const decline = useWriteAction(api.endpoints.answerAvailability, {
    successMessage: t('availability.declined'),
  });

  async function sendAnswer(action, available) {
    await action.run({ matchId, clubId, body: { available } });
    onSettled();
  }

  return (
    <View style={styles.buttons}>
      <ButtonRow>
        <WriteButton
          action={accept}
          onPress={() => sendAnswer(accept, true)}
          label={t('availability.accept')}
          icon="check"
          size={size}
          disabled={decline.isBusy}
        />
        <WriteButton
          action={decline}
          onPress={() => sendAnswer(decline, false)}
          label={t('availability.decline')}
          variant="tonal"
          size={size}
          disabled={accept.isBusy}
        />
      </ButtonRow>
      <RestrictionNote restriction={accept.restriction} />
    </View>
  );
}

function AnswerStatus({ available, onChangePress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const restriction = useWriteRestriction();

  return (
    <View style={styles.status}>
      <Icon
        name={available ? 'check-circle' : 'close-circle-outline'}
        color={available ? 'primary' : 'onSurfaceVariant'}
      />
      <ThemedText variant="bodySmall" weight="bold" style={styles.statusText}>
        {available ? t('availability.playing') : t('availability.notPlaying')}
      </ThemedText>
      {onChangePress && !restriction && (
        <Button
          label={t('common.change')}
          variant="text"
          size="small"
          onPress={onChangePress}
          style={styles.changeButton}
        />
      )}
    </View>
  );
}

const createStyles = ({ colors, borderRadii, sizes, spacing }) =>
  StyleSheet.create({
    buttons: { gap: spacing.xs },
    status: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.lg,
      borderRadius: borderRadii.full,
      backgroundColor: colors.surfaceVariant,
    },
    statusText: { flexShrink: 1 },
    changeButton: { marginLeft: 'auto' },
  });
