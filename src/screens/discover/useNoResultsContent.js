import { useTranslation } from 'react-i18next';

import { RadiusKm } from '../../services/api';
import { formatDistance } from '../../utils/formatters';

/** Says why `search` found nothing. `actions` are the buttons' props, the most useful first. */
export function useNoResultsContent(search) {
  const { t } = useTranslation();
  const { segment, radiusKm, term, hasFilters } = search;
  const radius = formatDistance(radiusKm);
  const widerRadiusKm = RadiusKm.find(value => value > radiusKm);
  const actions = [
    hasFilters && { label: t('discover.empty.clearFilters'), onPress: search.clearFilters },
    widerRadiusKm && {
      label: t('discover.empty.widenRadius', { radius: formatDistance(widerRadiusKm) }),
      onPress: () => search.setRadiusKm(widerRadiusKm),
    },
  ].filter(Boolean);

  if (term || hasFilters) {
    return {
      title: t(`discover.empty.noMatchTitles.${segment}`, { radius }),
      message: term ? t('discover.empty.searchHint') : t('discover.empty.filterHint'),
      actions,
      isAreaEmpty: false,
    };
  }

  return {
    title: t(`discover.empty.titles.${segment}`, { radius }),
    message: t(`discover.empty.hints.${segment}`),
    actions,
    isAreaEmpty: true,
  };
}
