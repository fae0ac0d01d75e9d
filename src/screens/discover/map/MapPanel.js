import { useTranslation } from 'react-i18next';

import { Button, IconTile } from '../../../components/ui';
import { DiscoverSegment } from '../../../navigation/routes';
import { formatDistance, formatInteger } from '../../../utils/formatters';
import { NextStepButton } from '../NextStepButton';
import { useNoResultsContent } from '../useNoResultsContent';
import { MarkerCarousel } from './MarkerCarousel';
import { PanelCard, PendingQueryCard } from './PanelCard';
import { SEGMENT_ICONS } from './segmentIcons';

/** The card at the bottom of the map: the selected marker's items, or else the map's total. */
export function MapPanel({ search, mapQuery, selectedMarker, onShowLocality }) {
  const markers = mapQuery.currentData?.markers;

  if (!markers) {
    return <PendingQueryCard query={mapQuery} />;
  }
  if (markers.length === 0) {
    return <NoResultsCard search={search} />;
  }
  if (!selectedMarker) {
    return <TotalCard search={search} markers={markers} />;
  }
  if (search.segment === DiscoverSegment.PLAYERS) {
    return <LocalityCard marker={selectedMarker} onPress={() => onShowLocality(selectedMarker)} />;
  }
  return (
    <MarkerCarousel
      key={`${search.segment}/${selectedMarker.cell}`}
      search={search}
      marker={selectedMarker}
    />
  );
}

function NoResultsCard({ search }) {
  const { title, message, actions, isAreaEmpty } = useNoResultsContent(search);
  const [action] = actions;
  const nextStepButton = isAreaEmpty && <NextStepButton segment={search.segment} size="small" />;

  return (
    <PanelCard
      leading={<IconTile icon="magnify" tone="neutral" />}
      title={title}
      subtitle={action || isAreaEmpty ? undefined : message}
    >
      {action ? <Button size="small" {...action} /> : nextStepButton}
    </PanelCard>
  );
}

function TotalCard({ search: { segment, radiusKm }, markers }) {
  const { t } = useTranslation();
  const count = markers.reduce((total, { itemCount }) => total + itemCount, 0);

  return (
    <PanelCard
      leading={<IconTile icon={SEGMENT_ICONS[segment]} />}
      title={t(`discover.totals.${segment}`, {
        count,
        replace: { count: formatInteger(count), radius: formatDistance(radiusKm) },
      })}
      subtitle={t('discover.map.hint')}
    />
  );
}

function LocalityCard({ marker, onPress }) {
  const { t } = useTranslation();

  return (
    <PanelCard
      leading={<IconTile icon="account-group" />}
      title={t('discover.map.aroundPlace', { place: marker.placeName })}
      subtitle={t('discover.map.showPlayers', {
        count: marker.itemCount,
        replace: { count: formatInteger(marker.itemCount) },
      })}
      onPress={onPress}
    />
  );
}
