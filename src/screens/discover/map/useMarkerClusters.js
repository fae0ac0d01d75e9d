import { useMemo } from 'react';
import Supercluster from 'supercluster';

const WORLD_BOUNDS = [-180, -90, 180, 90];

const CLUSTER_OPTIONS = {
  // The width of a marker in pixels.
  radius: 36,
  // Separates markers that are 10 m apart, the width of the server's smallest cell.
  maxZoom: 19,
  map: ({ itemCount }) => ({ itemCount }),
  reduce: (total, { itemCount }) => {
    total.itemCount += itemCount;
  },
};

function convertToFeature(marker) {
  const geometry = { type: 'Point', coordinates: [marker.lng, marker.lat] };
  return { type: 'Feature', geometry, properties: marker };
}

function convertToCluster({ id, geometry, properties }, index) {
  const [lng, lat] = geometry.coordinates;
  const cluster = { position: { lat, lng }, itemCount: properties.itemCount };

  return properties.cluster
    ? { ...cluster, id, expansionZoom: index.getClusterExpansionZoom(id) }
    : { ...cluster, id: properties.cell, marker: properties };
}

/**
 * Groups the `markers` that would overlap at `zoom`. A cluster of one has its `marker`; any other
 * has the `expansionZoom` at which it splits.
 */
export function useMarkerClusters(markers, zoom) {
  const index = useMemo(
    () => markers && new Supercluster(CLUSTER_OPTIONS).load(markers.map(convertToFeature)),
    [markers],
  );

  if (!index || zoom === null) {
    return [];
  }
  return index.getClusters(WORLD_BOUNDS, zoom).map(feature => convertToCluster(feature, index));
}
