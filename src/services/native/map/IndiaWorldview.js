import { LineLayer, SymbolLayer } from '@rnmapbox/maps';

function matchProperty(name, values) {
  return ['match', ['get', name], values, true, false];
}

const IS_IN_WORLDVIEW = matchProperty('worldview', ['all', 'IN']);
const IS_ON_LAND = matchProperty('maritime', ['false']);
const IS_COUNTRY_BOUNDARY = ['==', ['get', 'admin_level'], 0];
const IS_STATE_BOUNDARY = ['==', ['get', 'admin_level'], 1];

const BOUNDARY_CONDITIONS = {
  'admin-0-boundary': [IS_COUNTRY_BOUNDARY, matchProperty('disputed', ['false'])],
  'admin-0-boundary-disputed': [IS_COUNTRY_BOUNDARY, matchProperty('disputed', ['true'])],
  'admin-0-boundary-bg': [IS_COUNTRY_BOUNDARY],
  'admin-1-boundary': [IS_STATE_BOUNDARY],
  'admin-1-boundary-bg': [IS_STATE_BOUNDARY],
};

const LABEL_CONDITIONS = {
  'country-label': matchProperty('class', ['country', 'disputed_country']),
  'state-label': matchProperty('class', ['state', 'disputed_state']),
};

/** Mapbox styles default to the US worldview: https://docs.mapbox.com/help/glossary/worldview/ */
export function IndiaWorldview() {
  return (
    <>
      {Object.entries(BOUNDARY_CONDITIONS).map(([id, conditions]) => (
        <LineLayer
          key={id}
          id={id}
          existing
          filter={['all', IS_IN_WORLDVIEW, IS_ON_LAND, ...conditions]}
        />
      ))}
      {Object.entries(LABEL_CONDITIONS).map(([id, condition]) => (
        <SymbolLayer key={id} id={id} existing filter={['all', IS_IN_WORLDVIEW, condition]} />
      ))}
    </>
  );
}
