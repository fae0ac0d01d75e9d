import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { QueryRefreshControl } from '../../components/query';
import { EmptyView, ListPlaceholder, NavigationHeader } from '../../components/ui';
import { ClubAction } from '../../services/api';
import { useStyles, useTheme } from '../../theme';
import { ClubLoader } from './ClubLoader';
import { InvitePlayersButton } from './detail/CaptainButtons';
import { InviteLinkBanner } from './invite/InviteLinkBanner';
import { ShareInviteLinkButton } from './invite/ShareInviteLinkButton';
import { isClubFull } from './isClubFull';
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
  const hasRequests = club.management?.requestingPlayers.length > 0;
  const hasInvites = club.management?.invitedPlayers.length > 0;
  const hasOnlyOwner = club.members.length === 1 && !hasRequests && !hasInvites;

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
        {hasRequests && <JoinRequestsSection club={club} />}
        {canInvite && !hasOnlyOwner && !isClubFull(club) && <InviteLinkBanner club={club} />}
        <SquadSection club={club} />
        {hasInvites && <InvitedPlayersSection club={club} />}
        {canInvite && hasOnlyOwner && <NoTeammatesView club={club} />}
      </ScrollView>
    </>
  );
}

function NoTeammatesView({ club }) {
  const { t } = useTranslation();

  return (
    <EmptyView title={t('clubs.inviteLink.title')} message={t('clubs.inviteLink.approvalNote')}>
      <ShareInviteLinkButton club={club} />
    </EmptyView>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    sections: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.screenMargin },
  });
