import { useTranslation } from 'react-i18next';

import { useDistanceKm } from '../../hooks/useDistanceKm';
import { useSignedInUser } from '../../hooks/useSignedInUser';
import { Routes } from '../../navigation/routes';
import { useCreateClubMutation } from '../../services/api';
import { ClubForm } from './form/ClubForm';
import { useClubForm } from './form/useClubForm';

// Farther from home, the club may belong to either area, so the user has to choose its locality.
const HOME_RADIUS_KM = 50;

export function CreateClubScreen({ navigation }) {
  const { t } = useTranslation();
  const { homePlace } = useSignedInUser();
  const isNearHome = useDistanceKm(homePlace) <= HOME_RADIUS_KM;
  const [createClub] = useCreateClubMutation();

  const form = useClubForm({
    defaultValues: {
      name: '',
      locality: isNearHome ? homePlace : null,
      description: '',
      recruiting: true,
      recruitingRoles: [],
    },
    draftKey: 'createClub',
    saveClub: (body, idempotencyHeader) => createClub({ body, ...idempotencyHeader }),
    successMessage: t('clubs.form.created'),
    onSuccess: club => navigation.replace(Routes.CLUB_DETAIL, { clubId: club.id }),
  });

  return (
    <ClubForm form={form} title={t('common.createClub')} submitLabel={t('clubs.form.create')} />
  );
}
