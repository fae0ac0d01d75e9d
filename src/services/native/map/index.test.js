import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createMapView } from '.';

jest.mock('@rnmapbox/maps', () => ({ setAccessToken: jest.fn(), setTelemetryEnabled: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

it('sets the token and turns telemetry off', () => {
  createMapView('pk.test');

  expect(setAccessToken).toHaveBeenCalledWith('pk.test');
  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
});

it('renders the fallback and never calls Mapbox without a token', async () => {
  const MapView = createMapView(undefined);

  await render(<MapView fallback={<Text>Map unavailable</Text>} />);

  expect(screen.getByText('Map unavailable')).toBeOnTheScreen();
  expect(setTelemetryEnabled).not.toHaveBeenCalled();
});
