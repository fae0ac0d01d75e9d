import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui';
import { useAppealAction } from '../../../hooks/useAppealAction';
import { useOpenDiscover } from '../../../hooks/useOpenDiscover';
import { DiscoverSegment, Routes } from '../../../navigation/routes';
import { ClubAction, MembershipStatus } from '../../../services/api';
import { InviteLinkBanner } from '../invite/InviteLinkBanner';
import { isClubFull } from '../isClubFull';

const PLAYERS_PER_SIDE = 11;

export function ClubNotices({ club }) {
  if (club.isArchived) {
    return <ArchivedNotice />;
  }
  if (club.management) {
    return <CaptainNotices club={club} />;
  }
  return club.viewerRole ? null : <NonMemberNotices club={club} />;
}

function ArchivedNotice() {
  const { t } = useTranslation();
  const openDiscover = useOpenDiscover();

  return (
    <Banner
      tone="neutral"
      icon="archive-outline"
      title={t('clubs.notices.archivedTitle')}
      message={t('clubs.notices.archivedMessage')}
      actionLabel={t('common.findClub')}
      onAction={() => openDiscover(DiscoverSegment.CLUBS)}
    />
  );
}

function NonMemberNotices({ club }) {
  const { t } = useTranslation();

  return (
    <>
      {club.viewerStatus === MembershipStatus.REQUESTED && (
        <Banner
          icon="clock-outline"
          title={t('clubs.notices.requestedTitle')}
          message={t('clubs.notices.requestedMessage')}
        />
      )}
      {club.viewerStatus === MembershipStatus.INVITED && (
        <Banner
          icon="email-open-outline"
          title={t('clubs.notices.invitedTitle')}
          message={t('clubs.notices.invitedMessage')}
        />
      )}
      {isClubFull(club) && (
        <Banner
          tone="neutral"
          icon="account-group-outline"
          title={t('clubs.notices.fullTitle')}
          message={t('clubs.notices.fullMessage')}
        />
      )}
    </>
  );
}

function CaptainNotices({ club }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const appealAction = useAppealAction();
  const { hiddenReason, requestingPlayers } = club.management;
  const needsPlayers = club.members.length + requestingPlayers.length < PLAYERS_PER_SIDE;

  return (
    <>
      {hiddenReason && (
        <Banner
          tone="warning"
          icon="eye-off-outline"
          title={t('clubs.notices.hiddenTitle')}
          message={t(`clubs.notices.hiddenReasons.${hiddenReason}`)}
          {...appealAction}
        />
      )}
      {requestingPlayers.length > 0 && (
        <Banner
          icon="account-clock-outline"
          title={t('clubs.notices.requestsTitle', { count: requestingPlayers.length })}
          message={t('clubs.notices.requestsMessage')}
          actionLabel={t('clubs.notices.review')}
          onAction={() => navigation.navigate(Routes.CLUB_MEMBERS, { clubId: club.id })}
        />
      )}
      {needsPlayers && club.allowedActions.includes(ClubAction.INVITE) && (
        <InviteLinkBanner club={club} />
      )}
    </>
  );
}
