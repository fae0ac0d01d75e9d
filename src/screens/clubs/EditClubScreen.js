import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { FormPlaceholder } from '../../components/form';
import { NavigationHeader } from '../../components/ui';
import { useUpdateClubMutation } from '../../services/api';
import { ClubLoader } from './ClubLoader';
import { ClubForm } from './form/ClubForm';
import { useClubForm } from './form/useClubForm';

export function EditClubScreen({ route }) {
  const { t } = useTranslation();

  return (
    <ClubLoader
      clubId={route.params.clubId}
      fallbackHeader={<NavigationHeader variant="close" title={t('clubs.form.editTitle')} />}
      placeholder={<FormPlaceholder />}
    >
      {club => <EditClubForm club={club} />}
    </ClubLoader>
  );
}

function EditClubForm({ club }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [updateClub] = useUpdateClubMutation();

  const form = useClubForm({
    defaultValues: {
      name: club.name,
      locality: { id: club.localityId, label: club.locality, lat: club.lat, lng: club.lng },
      description: club.description,
      recruiting: club.recruiting,
      recruitingRoles: club.recruitingRoles,
    },
    draftKey: `editClub:${club.id}`,
    saveClub: body => updateClub({ clubId: club.id, body }),
    successMessage: t('clubs.form.saved'),
    onSuccess: () => navigation.goBack(),
  });

  return (
    <ClubForm
      form={form}
      club={club}
      title={t('clubs.form.editTitle')}
      submitLabel={t('common.save')}
    />
  );
}
