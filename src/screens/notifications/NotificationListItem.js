import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClubLogo } from '../../components/ClubLogo';
import {
  InviteAnswerButtons,
  JoinRequestAnswerButtons,
} from '../../components/MembershipAnswerButtons';
import { ProfileAvatar } from '../../components/ProfileAvatar';
import { IconTile, ScalingPressable, TextSpan, ThemedText } from '../../components/ui';
import { AnswerStatus, NotificationType } from '../../services/api';
import { buildTextSegments } from '../../services/notifications';
import { avatarSizes, useStyles } from '../../theme';
import { formatTimeSince } from '../../utils/dates';
import { joinDetails } from '../../utils/formatters';
import { useMarkNotificationRead } from './useMarkNotificationRead';
import { useOpenNotification } from './useOpenNotification';

const UNREAD_DOT_SIZE = 9;

const ANSWERED_STATUSES = [AnswerStatus.ACCEPTED, AnswerStatus.CLOSED];
const ANSWER_BUTTONS_BY_TYPE = {
  [NotificationType.CLUB_INVITE_RECEIVED]: InviteAnswerButtons,
  [NotificationType.CLUB_REQUEST_RECEIVED]: JoinRequestAnswerButtons,
};

/** @param {{ notification: import('../../services/api/generated/types').NotificationResponse }} props */
export function NotificationListItem({ notification, now }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const openNotification = useOpenNotification();
  const markRead = useMarkNotificationRead();
  const { id, type, read, club, player, answerStatus } = notification;
  const AnswerButtons = ANSWER_BUTTONS_BY_TYPE[type];

  return (
    <View style={[styles.row, !read && styles.unreadRow]}>
      <ScalingPressable onPress={() => openNotification(notification)} style={styles.content}>
        <View style={styles.image}>
          <SenderImage club={club} player={player} />
        </View>
        <NotificationText notification={notification} now={now} />
        {!read && (
          <View role="img" aria-label={t('notifications.unread')} style={styles.unreadDot} />
        )}
      </ScalingPressable>
      {AnswerButtons && answerStatus === AnswerStatus.PENDING && (
        <View style={styles.actions}>
          {/* The key keeps a busy state out of the row that recycles this one. */}
          <AnswerButtons
            key={id}
            club={club}
            player={player}
            onAnswered={() => markRead(notification)}
          />
        </View>
      )}
    </View>
  );
}

function SenderImage({ club, player }) {
  if (player) {
    return <ProfileAvatar player={player} size="lg" />;
  }
  return club ? (
    <ClubLogo club={club} size="lg" />
  ) : (
    <IconTile icon="shield-alert-outline" tone="warning" />
  );
}

function NotificationText({ notification, now }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { type, answerStatus, createdAt } = notification;
  const isAnswered = type in ANSWER_BUTTONS_BY_TYPE && ANSWERED_STATUSES.includes(answerStatus);

  return (
    <View style={styles.text}>
      <ThemedText variant="rowTitle" weight="regular">
        {buildTextSegments(notification).map(({ text, isName }, index) =>
          isName ? <TextSpan key={index}>{text}</TextSpan> : text,
        )}
      </ThemedText>
      <ThemedText variant="subtitle" color="onSurfaceMuted">
        {joinDetails(
          formatTimeSince(createdAt, now),
          isAnswered && t(`notifications.answerStatuses.${answerStatus}`),
        )}
      </ThemedText>
    </View>
  );
}

const createStyles = ({ colors, borderRadii, spacing }) =>
  StyleSheet.create({
    // The negative margin extends the tint over the list's side padding.
    row: {
      marginHorizontal: -spacing.screenMargin,
      paddingHorizontal: spacing.screenMargin,
      paddingVertical: spacing.md,
    },
    unreadRow: { backgroundColor: colors.surfaceTinted },
    content: { flexDirection: 'row', gap: spacing.md, paddingRight: spacing.xl },
    image: { width: avatarSizes.lg, minHeight: avatarSizes.lg, alignItems: 'center' },
    text: { flex: 1 },
    unreadDot: {
      position: 'absolute',
      top: spacing.iconGap,
      right: 0,
      width: UNREAD_DOT_SIZE,
      height: UNREAD_DOT_SIZE,
      borderRadius: borderRadii.full,
      backgroundColor: colors.primary,
    },
    actions: { marginTop: spacing.xs, marginLeft: avatarSizes.lg + spacing.md },
  });
