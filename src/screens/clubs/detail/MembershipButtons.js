import { useTranslation } from 'react-i18next';

import { WriteButton } from '../../../components/form';
import { useInviteAnswers } from '../../../hooks/useMembershipAnswers';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { api } from '../../../services/api';

export function RequestToJoinButton({ club, variant }) {
  const { t } = useTranslation();
  const requestToJoin = useWriteAction(api.endpoints.requestToJoin, {
    successMessage: t('common.requestSent'),
  });

  return (
    <WriteButton
      variant={variant}
      action={requestToJoin}
      args={{ clubId: club.id }}
      label={t('clubs.membership.request')}
    />
  );
}

export function WithdrawRequestButton({ club }) {
  const { t } = useTranslation();
  const withdrawRequest = useWriteAction(api.endpoints.withdrawJoinRequest, {
    successMessage: t('clubs.membership.requestWithdrawn'),
  });

  return (
    <WriteButton
      variant="outline"
      action={withdrawRequest}
      args={{ clubId: club.id }}
      label={t('clubs.membership.withdraw')}
    />
  );
}

export function AcceptInviteButton({ club }) {
  const { t } = useTranslation();
  const { accept, args } = useInviteAnswers(club);

  return <WriteButton action={accept} args={args} label={t('clubs.membership.acceptInvite')} />;
}

export function DeclineInviteButton({ club }) {
  const { t } = useTranslation();
  const { decline, args } = useInviteAnswers(club);

  return (
    <WriteButton
      variant="outline"
      action={decline}
      args={args}
      label={t('clubs.membership.declineInvite')}
    />
  );
}
