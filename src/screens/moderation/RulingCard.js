import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ClubLogo } from '../../components/ClubLogo';
import { ProfileAvatar } from '../../components/ProfileAvatar';
import { IconTile, ListItem, StatusBadge } from '../../components/ui';
import { RulingType } from '../../services/api';
import { useStyles } from '../../theme';
import { joinDetails } from '../../utils/formatters';
import { getPlayerName } from '../../utils/players';
import { ModerationCard } from './ModerationCard';
import { RulingButton } from './RulingButton';
import { formatContentTitle, formatMatchTitle } from './titles';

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
  const { type, content, match } = ruling;
  const subtitle = joinDetails(
    match && content && t(`moderation.log.clubs.${type}`, { club: content.club.name }),
    t('moderation.log.moderator', { name: getPlayerName(ruling.moderator) }),
  );

  return (
    <ModerationCard
      badges={<StatusBadge label={t(`moderation.log.types.${type}`)} {...BADGE_PROPS[type]} />}
      createdAt={ruling.createdAt}
    >
      <ListItem
        leading={<SubjectImage content={content} />}
        title={match ? formatMatchTitle(match) : formatContentTitle(content)}
        subtitle={subtitle}
        action={ruling.isUndoable && <UndoButton ruling={ruling} />}
        style={styles.subject}
      />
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

function UndoButton({ ruling }) {
  return (
    <RulingButton
      type={ruling.type === RulingType.HIDE ? RulingType.UNDO_HIDE : RulingType.UNDO_SUSPENSION}
      args={{ rulingId: ruling.id, name: formatContentTitle(ruling.content) }}
      variant="outline"
    />
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    // Cancels the row's own padding, which the card already provides.
    subject: { marginVertical: -spacing.sm },
  });
