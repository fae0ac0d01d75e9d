import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ClubLogo } from '../../components/ClubLogo';
import { RestrictionNote } from '../../components/form';
import { ProfileAvatar } from '../../components/ProfileAvatar';
import { IconTile, ListItem, StatusBadge } from '../../components/ui';
import { useWriteRestriction } from '../../hooks/useWriteRestriction';
import { RulingType } from '../../services/api';
import { useStyles } from '../../theme';
import { getPlayerName } from '../../utils/players';
import { ModerationCard } from './ModerationCard';
import { RulingButton } from './RulingButton';
import { formatContentReference, formatContentTitle, formatMatchTitle } from './titles';

const BADGE_PROPS = {
  [RulingType.DISMISS]: { icon: 'check', tone: 'neutral' },
  [RulingType.HIDE]: { icon: 'eye-off-outline', tone: 'warning' },
  [RulingType.SUSPEND_FOR_7_DAYS]: { icon: 'account-clock-outline', tone: 'error' },
  [RulingType.SUSPEND_PERMANENTLY]: { icon: 'account-cancel-outline', tone: 'error' },
  [RulingType.UNDO_HIDE]: { icon: 'undo', tone: 'primary' },
  [RulingType.UNDO_SUSPENSION]: { icon: 'undo', tone: 'primary' },
  [RulingType.ADOPT_RESULT]: { icon: 'scoreboard-outline', tone: 'primary' },
  [RulingType.RECORD_NO_SHOW]: { icon: 'account-off-outline', tone: 'error' },
  [RulingType.ABANDON_MATCH]: { icon: 'close', tone: 'neutral' },
};

/** @param {{ ruling: import('../../services/api/generated/types').RulingItem }} props */
export function RulingCard({ ruling }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const restriction = useWriteRestriction();
  const { type, content, match, isUndoable } = ruling;
  const subtitleLines = [
    match && content && t(`moderation.log.clubs.${type}`, { club: content.club.name }),
    t('moderation.log.moderator', { name: getPlayerName(ruling.moderator) }),
  ].filter(Boolean);

  return (
    <ModerationCard
      badges={<StatusBadge label={t(`moderation.log.types.${type}`)} {...BADGE_PROPS[type]} />}
      createdAt={ruling.createdAt}
    >
      <ListItem
        leading={<SubjectImage content={content} />}
        title={match ? formatMatchTitle(t, match) : formatContentTitle(t, content)}
        subtitle={subtitleLines.join('\n')}
        action={isUndoable && <UndoButton ruling={ruling} />}
        style={styles.subject}
      />
      {isUndoable && <RestrictionNote restriction={restriction} />}
    </ModerationCard>
  );
}

function SubjectImage({ content }) {
  if (!content) {
    return <IconTile icon="cricket" />;
  }
  return content.club ? (
    <ClubLogo club={content.club} />
  ) : (
    <ProfileAvatar player={content.author} />
  );
}

function UndoButton({ ruling: { id, type, content } }) {
  const { t } = useTranslation();
  const isHide = type === RulingType.HIDE;
  const name = isHide ? formatContentReference(t, content) : getPlayerName(content.author);

  return (
    <RulingButton
      type={isHide ? RulingType.UNDO_HIDE : RulingType.UNDO_SUSPENSION}
      args={{ rulingId: id, name }}
      variant="outline"
    />
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    // Cancels the row's own padding, which the card already provides.
    subject: { marginVertical: -spacing.sm },
  });
