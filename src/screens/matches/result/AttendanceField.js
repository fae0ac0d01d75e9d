import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AvatarStack } from '../../../components/AvatarStack';
import { Card, IconTile, LabeledControl, ThemedText } from '../../../components/ui';
import { useStyles } from '../../../theme';
import { AttendanceSheet } from './AttendanceSheet';
import { listSelectedPlayers } from './resultValues';

function formatHint(t, squad, attendees) {
  if (attendees.length === 0) {
    return t('matches.attendance.emptyHint');
  }
  const hasUnansweredAttendee = squad.some(
    ({ player, available, attended }) =>
      available === null && !attended && attendees.includes(player),
  );
  return hasUnansweredAttendee ? t('matches.attendance.unansweredHint') : undefined;
}

/** `value` holds the ids of the players of `squad` who played. */
export function AttendanceField({ squad, value, onChange, error }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const attendees = listSelectedPlayers(squad, value);
  const isEmpty = attendees.length === 0;
  const label = t('matches.attendance.label');
  const summary = isEmpty
    ? t('matches.attendance.empty')
    : t('cricket.playerCount', { count: attendees.length });

  return (
    <LabeledControl label={label} error={error} hint={formatHint(t, squad, attendees)}>
      <Card
        aria-label={label}
        aria-valuetext={summary}
        onPress={() => setIsSheetVisible(true)}
        style={styles.card}
      >
        {isEmpty ? (
          <IconTile icon="account-group-outline" tone="warning" />
        ) : (
          <AvatarStack players={attendees} />
        )}
        <ThemedText variant="rowTitle" style={styles.summary}>
          {summary}
        </ThemedText>
        <ThemedText variant="bodySmall" weight="bold" color="primary">
          {isEmpty ? t('matches.attendance.select') : t('common.edit')}
        </ThemedText>
      </Card>
      <AttendanceSheet
        isVisible={isSheetVisible}
        squad={squad}
        selectedIds={attendees.map(({ id }) => id)}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </LabeledControl>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.md,
    },
    summary: { flex: 1 },
  });
