import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProfileAvatar } from '../../../components/ProfileAvatar';
import { InlineNote, ThemedText } from '../../../components/ui';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useStyles } from '../../../theme';
import { formatTimeSince } from '../../../utils/dates';
import { joinDetails } from '../../../utils/formatters';
import { getPlayerName } from '../../../utils/players';

export function AuthorNote({ challenge: { author, note, createdAt } }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const age = formatTimeSince(createdAt, useCurrentTime());
  const name = getPlayerName(author);

  if (!note) {
    return (
      <InlineNote icon="account-outline">
        {joinDetails(t('challenges.detail.postedBy', { name }), age)}
      </InlineNote>
    );
  }

  return (
    <View style={styles.row}>
      <ProfileAvatar player={author} size="sm" />
      <View style={styles.bubble}>
        <ThemedText variant="subtitle" weight="semiBold" color="onSurfaceMuted">
          {joinDetails(name, age)}
        </ThemedText>
        <ThemedText variant="bodySmall" selectable>
          {note}
        </ThemedText>
      </View>
    </View>
  );
}

const createStyles = ({ colors, borderRadii, spacing }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.md },
    bubble: {
      flexShrink: 1,
      gap: spacing.xxs,
      paddingVertical: spacing.sm,
      paddingHorizontal: spacing.cardPadding,
      borderRadius: borderRadii.card,
      borderTopLeftRadius: spacing.xs,
      backgroundColor: colors.surfaceVariant,
    },
  });
