import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ClubLogo } from '../../../components/ClubLogo';
import { RestrictionNote } from '../../../components/form';
import { Banner, Button, HeroIdentity, HeroLayout, StatusBadge } from '../../../components/ui';
import { useWriteRestriction } from '../../../hooks/useWriteRestriction';
import { Routes } from '../../../navigation/routes';
import { ClubAction, MembershipStatus } from '../../../services/api';
import { AboutSection } from '../detail/AboutSection';
import { ClubNotices } from '../detail/ClubNotices';
import { ClubRecord } from '../detail/ClubRecord';
import { AcceptInviteButton, RequestToJoinButton } from '../detail/MembershipButtons';
import { SquadPreview } from '../detail/SquadPreview';

export function ClubInvitation({ club, header }) {
  const { t } = useTranslation();

  return (
    <HeroLayout
      header={header}
      hero={<InvitationHero club={club} />}
      footer={<InvitationFooter club={club} />}
    >
      <ClubNotices club={club} />
      {!club.viewerStatus && (
        <Banner
          icon="shield-check-outline"
          title={t('clubs.join.approvalTitle')}
          message={t('clubs.join.approvalMessage')}
        />
      )}
      <SquadPreview club={club} />
      <AboutSection club={club} />
    </HeroLayout>
  );
}

function InvitationHero({ club }) {
  const { t } = useTranslation();
  const statusLabels = {
    [MembershipStatus.ACTIVE]: t('clubs.join.member'),
    [MembershipStatus.REQUESTED]: t('clubs.join.pending'),
  };

  return (
    <>
      <HeroIdentity
        avatar={<ClubLogo club={club} size="hero" imageUrl={club.logoUrl} />}
        name={club.name}
        subtitle={club.locality}
      >
        <StatusBadge
          tone="highlight"
          label={statusLabels[club.viewerStatus] ?? t('clubs.join.invited')}
        />
      </HeroIdentity>
      <ClubRecord club={club} />
    </>
  );
}

function InvitationFooter({ club }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const restriction = useWriteRestriction();
  const canRequest = club.allowedActions.includes(ClubAction.REQUEST_TO_JOIN);

  if (canRequest || club.allowedActions.includes(ClubAction.ANSWER_INVITE)) {
    return (
      <>
        {canRequest ? <RequestToJoinButton club={club} /> : <AcceptInviteButton club={club} />}
        <RestrictionNote restriction={restriction} />
      </>
    );
  }

  return (
    <Button
      label={t('clubs.join.viewClub')}
      onPress={() => navigation.replace(Routes.CLUB_DETAIL, { clubId: club.id })}
    />
  );
}
