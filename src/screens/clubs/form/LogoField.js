import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ClubLogo } from '../../../components/ClubLogo';
import { FormField } from '../../../components/form';
import { PhotoField } from '../../../components/PhotoField';

const UNSAVED_CLUB = { id: '', logoUrl: null };

/** Previews the logo, or the initials of the name being typed. */
export function LogoField({ control, club = UNSAVED_CLUB }) {
  const { t } = useTranslation();
  const name = useWatch({ control, name: 'name' });

  return (
    <FormField
      as={PhotoField}
      control={control}
      name="logoChange"
      savedUrl={club.logoUrl}
      addLabel={t('clubs.form.addLogo')}
      changeLabel={t('clubs.form.changeLogo')}
      renderPhoto={imageUrl => (
        <ClubLogo club={{ id: club.id, name }} size="hero" imageUrl={imageUrl} />
      )}
    />
  );
}
