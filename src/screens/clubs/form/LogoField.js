import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClubLogo } from '../../../components/ClubLogo';
import { FormField } from '../../../components/form';
import { PhotoField } from '../../../components/PhotoField';
import { Icon } from '../../../components/ui';
import { extractInitials } from '../../../utils/initials';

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
      renderPhoto={imageUrl => <LogoPreview club={{ id: club.id, name }} imageUrl={imageUrl} />}
    />
  );
}

function LogoPreview({ club, imageUrl }) {
  const isBlank = !imageUrl && extractInitials(club.name) === '';

  return (
    <View>
      <ClubLogo club={club} size="hero" imageUrl={imageUrl} />
      {isBlank && (
        <View style={[StyleSheet.absoluteFill, styles.centered]}>
          <Icon name="camera-plus-outline" size="lg" color="onClub" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
});
