import { useTranslation } from 'react-i18next';

import { useGetChallengeDefaultsQuery } from '../services/api';
import { buildVenueValue } from '../utils/terms';
import { FormField } from './form';
import { VenueField } from './places';

/** The required `venue` value of a form, with the recent venues of `clubId` as suggestions. */
export function ClubVenueField({ control, clubId }) {
  const { t } = useTranslation();
  const { currentData: defaults } = useGetChallengeDefaultsQuery({ clubId });

  return (
    <FormField
      as={VenueField}
      control={control}
      name="venue"
      label={t('challenges.terms.venue')}
      recentVenues={defaults?.recentVenues.map(buildVenueValue)}
      rules={{ required: t('places.venueRequired') }}
    />
  );
}
