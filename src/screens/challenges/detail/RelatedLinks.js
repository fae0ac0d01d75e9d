import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ClubListItem } from '../../../components/ClubListItem';
import { IconTile, ListCard, ListItem } from '../../../components/ui';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useIsOwnClub } from '../../../hooks/useIsOwnClub';
import { Routes } from '../../../navigation/routes';
import { formatTimeSince } from '../../../utils/dates';
import { joinDetails } from '../../../utils/formatters';

/** Links to the opposing club, with its trust score, and to the offer that a counter replaced. */
export function RelatedLinks({ challenge: { fromClub, toClub, parent, match } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const isFromOwnClub = useIsOwnClub(fromClub.id);
  const opponent = isFromOwnClub ? (toClub ?? match?.awayClub) : fromClub;

  if (!opponent) {
    return null;
  }

  return (
    <ListCard>
      <ClubListItem
        club={opponent}
        hasChevron
        onPress={() => navigation.push(Routes.CLUB_DETAIL, { clubId: opponent.id })}
      />
      {parent && (
        <ListItem
          leading={<IconTile icon="history" tone="neutral" />}
          title={t('challenges.detail.previousOffer')}
          subtitle={joinDetails(toClub.name, formatTimeSince(parent.createdAt, now))}
          onPress={() => navigation.push(Routes.CHALLENGE_DETAIL, { challengeId: parent.id })}
        />
      )}
    </ListCard>
  );
}
