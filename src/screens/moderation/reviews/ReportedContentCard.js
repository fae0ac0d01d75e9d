import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ClubLogo } from '../../../components/ClubLogo';
import { PlayerListItem } from '../../../components/PlayerListItem';
import { Card, ListItem, RemoteImage, ThemedText } from '../../../components/ui';
import { TargetType } from '../../../services/api';
import { useStyles } from '../../../theme';
import { formatMonthYear } from '../../../utils/dates';
import { getPlayerName } from '../../../utils/players';
import { formatContentTitle } from '../titles';

const PHOTO_SIZE = 160;

export function ReportedContentCard({ content }) {
  const styles = useStyles(createStyles);

  return (
    <Card variant="filled" isPadded={false} style={styles.card}>
      <ContentHeader content={content} />
      {content.photoUrl && <RemoteImage url={content.photoUrl} style={styles.photo} />}
      {content.texts.map((text, index) => (
        <ThemedText key={index} variant="bodySmall" selectable style={styles.text}>
          {text}
        </ThemedText>
      ))}
    </Card>
  );
}

function ContentHeader({ content }) {
  const { t } = useTranslation();
  const { targetType, author, club, createdAt } = content;

  if (targetType === TargetType.USER) {
    const joinDate = t('moderation.content.joined', { date: formatMonthYear(createdAt) });
    return <PlayerListItem player={author} detail={`${author.homeLocality}\n${joinDate}`} />;
  }
  return (
    <ListItem
      leading={<ClubLogo club={club} />}
      title={formatContentTitle(t, content)}
      subtitle={t(`moderation.content.authors.${targetType}`, { name: getPlayerName(author) })}
    />
  );
}

const createStyles = ({ borderRadii, spacing }) =>
  StyleSheet.create({
    card: {
      paddingVertical: spacing.xs,
      paddingHorizontal: spacing.md,
      borderRadius: borderRadii.field,
    },
    photo: {
      width: PHOTO_SIZE,
      height: PHOTO_SIZE,
      marginBottom: spacing.sm,
      borderRadius: borderRadii.field,
    },
    text: { marginBottom: spacing.sm },
  });
