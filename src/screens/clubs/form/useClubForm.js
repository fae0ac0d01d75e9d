import { useTranslation } from 'react-i18next';

import { useSavePhoto } from '../../../hooks/useSavePhoto';
import { useSubmitForm } from '../../../hooks/useSubmitForm';
import { useDeleteClubLogoMutation, useUploadClubLogoMutation } from '../../../services/api';

/**
 * A `useSubmitForm` that saves the club with `saveClub(body, idempotencyHeader)`, then its logo.
 * Remaining options go to `useSubmitForm`.
 */
export function useClubForm({ defaultValues, saveClub, ...formOptions }) {
  const { t } = useTranslation();
  const [uploadClubLogo] = useUploadClubLogoMutation();
  const [deleteClubLogo] = useDeleteClubLogoMutation();
  const savePhoto = useSavePhoto(t('clubs.form.logoFailed'));

  async function submitClub({ locality, logoChange, ...fields }, idempotencyHeader) {
    const request = { ...fields, lat: locality.lat, lng: locality.lng, localityId: locality.id };
    const club = await saveClub(request, idempotencyHeader).unwrap();
    await savePhoto(logoChange, {
      upload: body => uploadClubLogo({ clubId: club.id, body }),
      remove: () => deleteClubLogo({ clubId: club.id }),
    });
    return club;
  }

  return useSubmitForm({
    defaultValues: { ...defaultValues, logoChange: null },
    onSubmit: submitClub,
    ...formOptions,
  });
}
