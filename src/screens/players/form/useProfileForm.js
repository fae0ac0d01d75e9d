import { useTranslation } from 'react-i18next';

import { useSavePhoto } from '../../../hooks/useSavePhoto';
import { useSignedInUser } from '../../../hooks/useSignedInUser';
import { useSubmitForm } from '../../../hooks/useSubmitForm';
import {
  BattingStyle,
  useDeleteProfilePhotoMutation,
  useUpdateProfileMutation,
  useUploadProfilePhotoMutation,
} from '../../../services/api';

function buildDefaultValues(user) {
  return {
    photoChange: null,
    displayName: user.displayName ?? '',
    role: user.role,
    battingStyle: user.battingStyle ?? BattingStyle.RIGHT,
    bowlingStyle: user.bowlingStyle,
    locality: user.homePlace,
    achievements: user.achievements,
  };
}

/** @returns {import('../../../services/api/generated/types').ProfileRequest} */
function buildProfileRequest({ locality, achievements, ...fields }) {
  return {
    ...fields,
    achievements: achievements.filter(text => text.trim() !== ''),
    homeLat: locality.lat,
    homeLng: locality.lng,
    localityId: locality.id,
  };
}

/** A `useSubmitForm`, with `formOptions`, that saves the user's profile, then their photo. */
export function useProfileForm(formOptions) {
  const { t } = useTranslation();
  const user = useSignedInUser();
  const [updateProfile] = useUpdateProfileMutation();
  const [uploadProfilePhoto] = useUploadProfilePhotoMutation();
  const [deleteProfilePhoto] = useDeleteProfilePhotoMutation();
  const savePhoto = useSavePhoto(t('players.form.photoFailed'));

  async function submitProfile({ photoChange, ...values }) {
    await updateProfile({ body: buildProfileRequest(values) }).unwrap();
    await savePhoto(photoChange, {
      upload: body => uploadProfilePhoto({ body }),
      remove: () => deleteProfilePhoto(),
    });
  }

  return useSubmitForm({
    defaultValues: buildDefaultValues(user),
    draftKey: 'profile',
    onSubmit: submitProfile,
    ...formOptions,
  });
}
