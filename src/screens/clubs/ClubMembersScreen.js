import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { QueryRefreshControl } from '../../components/query';
import { ListPlaceholder, NavigationHeader } from '../../components/ui';
import { ClubAction } from '../../services/api';
import { useStyles, useTheme } from '../../theme';
import { ClubLoader } from './ClubLoader';
import { InvitePlayersButton } from './detail/CaptainButtons';
import { InviteLinkBanner } from './invite/InviteLinkBanner';
import { InvitedPlayersSection } from './members/InvitedPlayersSection';
import { JoinRequestsSection } from './members/JoinRequestsSection';
import { SquadCapacity } from './members/SquadCapacity';
import { SquadSection } from './members/SquadSection';

export function ClubMembersScreen({ route }) {
  const { t } = useTranslation();

  return (
    <ClubLoader
      clubId={route.params.clubId}
      title={t('clubs.members.title')}
      placeholder={<ListPlaceholder variant="row" />}
    >
      {(club, query) => <MemberSections club={club} query={query} />}
    </ClubLoader>
  );
}

function MemberSections({ club, query }) {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const styles = useStyles(createStyles);
  const canInvite = club.allowedActions.includes(ClubAction.INVITE);

  return (
    <>
      <NavigationHeader
        title={t('clubs.members.title')}
        trailing={canInvite && <InvitePlayersButton club={club} variant="tonal" size="small" />}
      />
      <ScrollView
        refreshControl={<QueryRefreshControl query={query} />}
        contentContainerStyle={[styles.sections, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <SquadCapacity club={club} />
        {club.management?.requestingPlayers.length > 0 && <JoinRequestsSection club={club} />}
        {canInvite && <InviteLinkBanner club={club} />}
        <SquadSection club={club} />
        {club.management?.invitedPlayers.length > 0 && <InvitedPlayersSection club={club} />}
      </ScrollView>
    </>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    sections: { gap: spacing.md, paddingHorizontal: spacing.screenMargin },
  });
