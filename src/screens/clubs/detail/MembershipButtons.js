import { useTranslation } from 'react-i18next';

import { WriteButton } from '../../../components/form';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { api } from '../../../services/api';

export function RequestToJoinButton(props) {
  const { t } = useTranslation();

  return (
    <MembershipButton
      {...props}
      endpoint={api.endpoints.requestToJoin}
      label={t('clubs.membership.request')}
      successMessage={t('clubs.membership.requestSent')}
    />
  );
}

export function WithdrawRequestButton(props) {
  const { t } = useTranslation();

  return (
    <MembershipButton
      {...props}
      variant="outline"
      endpoint={api.endpoints.withdrawJoinRequest}
      label={t('clubs.membership.withdraw')}
      successMessage={t('clubs.membership.requestWithdrawn')}
    />
  );
}

export function AcceptInviteButton(props) {
  const { t } = useTranslation();

  return (
    <MembershipButton
      {...props}
      endpoint={api.endpoints.acceptInvite}
      label={t('clubs.membership.acceptInvite')}
      successMessage={t('clubs.membership.joined', { name: props.club.name })}
    />
  );
}

export function DeclineInviteButton(props) {
  const { t } = useTranslation();

  return (
    <MembershipButton
      {...props}
      variant="outline"
      endpoint={api.endpoints.declineInvite}
      label={t('clubs.membership.declineInvite')}
      successMessage={t('clubs.membership.inviteDeclined')}
    />
  );
}

function MembershipButton({ club, endpoint, successMessage, ...buttonProps }) {
  const action = useWriteAction(endpoint, { successMessage });

  return <WriteButton action={action} args={{ clubId: club.id }} {...buttonProps} />;
}
