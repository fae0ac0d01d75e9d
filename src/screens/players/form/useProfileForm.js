import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useSavePhoto } from '../../../hooks/useSavePhoto';
import { useSignedInUser } from '../../../hooks/useSignedInUser';
import { useSubmitForm } from '../../../hooks/useSubmitForm';
import {
  api,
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

/** A `useSubmitForm`, with `formOptions`, that saves the signed-in user's photo and profile. */
export function useProfileForm(formOptions) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const user = useSignedInUser();
  const [updateProfile] = useUpdateProfileMutation();
  const [uploadProfilePhoto] = useUploadProfilePhotoMutation();
  const [deleteProfilePhoto] = useDeleteProfilePhotoMutation();
  const savePhoto = useSavePhoto(t('players.form.photoFailed'));

  async function submitProfile({ photoChange, ...values }) {
    // The photo goes first: saving a first profile unmounts the stack that hosts the retry dialog.
    await savePhoto(photoChange, {
      upload: body => uploadProfilePhoto({ body }),
      remove: () => deleteProfilePhoto(),
    });
    // A photo change refetches GET /me, whose late response would overwrite the saved profile.
    await dispatch(api.util.getRunningQueryThunk(api.endpoints.getCurrentUser.name));
    return updateProfile({ body: buildProfileRequest(values) }).unwrap();
  }

  return useSubmitForm({
    defaultValues: buildDefaultValues(user),
    draftKey: 'profile',
    onSubmit: submitProfile,
    ...formOptions,
  });
}
