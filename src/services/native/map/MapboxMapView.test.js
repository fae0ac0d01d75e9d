import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text } from 'react-native';

import { ThemeProvider } from '../../../theme';
import { MapboxMapView } from './MapboxMapView';

const mockSetCamera = jest.fn();

jest.mock('@rnmapbox/maps', () => {
  const { createElement, useImperativeHandle } = require('react');

  return {
    Camera({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ setCamera: mockSetCamera }));
      return createElement('Camera', props);
    },
    FillLayer: 'FillLayer',
    LineLayer: 'LineLayer',
    MapView: 'MapView',
    MarkerView: 'MarkerView',
    ShapeSource: 'ShapeSource',
    SymbolLayer: 'SymbolLayer',
  };
});

const CENTER = { lat: 18.5, lng: 73.8 };
const FITTED_STOP = {
  centerCoordinate: [73.8, 18.5],
  zoomLevel: expect.closeTo(10.3, 1),
  padding: expect.objectContaining({ paddingBottom: 0 }),
};

async function renderMap({ appearance = 'light', ...props } = {}) {
  await render(
    <ThemeProvider appearance={appearance} language="en">
      <MapboxMapView
        center={CENTER}
        radiusKm={10}
        fallback={<Text>Map unavailable</Text>}
        {...props}
      />
    </ThemeProvider>,
  );
  await fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 560 } },
  });
}

function getByType(type) {
  return screen.container.queryAll(element => element.type === type)[0];
}

it('starts with the camera fitted to the radius', async () => {
  await renderMap();

  expect(getByType('Camera')).toHaveProp('defaultSettings', FITTED_STOP);
});

it('fits the radius above the bottom padding', async () => {
  await renderMap({ cameraBottomPadding: 260 });

  expect(getByType('Camera').props.defaultSettings).toMatchObject({
    zoomLevel: expect.closeTo(9.9, 1),
    padding: { paddingBottom: 260 },
  });
});

it('moves the camera to a cluster', async () => {
  const ref = createRef();
  await renderMap({ ref });

  ref.current.moveCamera({ center: { lat: 18.6, lng: 73.9 }, zoom: 13 });

  expect(mockSetCamera).toHaveBeenLastCalledWith(
    expect.objectContaining({ centerCoordinate: [73.9, 18.6], zoomLevel: 13 }),
  );
});

it('fits the radius again on resetCamera', async () => {
  const ref = createRef();
  await renderMap({ ref });

  ref.current.resetCamera();

  expect(mockSetCamera).toHaveBeenLastCalledWith(expect.objectContaining(FITTED_STOP));
});

it('reports a tap as a position', async () => {
  const onPress = jest.fn();
  await renderMap({ onPress });

  await fireEvent(getByType('MapView'), 'press', { geometry: { coordinates: [73.9, 18.6] } });

  expect(onPress).toHaveBeenCalledWith({ lat: 18.6, lng: 73.9 });
});

it('reports the initial zoom without a camera event', async () => {
  const onZoomChange = jest.fn();

  await renderMap({ onZoomChange });

  expect(onZoomChange).toHaveBeenCalledWith(10);
});

it('reports the zoom as an integer', async () => {
  const onZoomChange = jest.fn();
  await renderMap({ onZoomChange });

  await fireEvent(getByType('MapView'), 'cameraChanged', { properties: { zoom: 11.8 } });

  expect(onZoomChange).toHaveBeenCalledWith(11);
});

it('reports a press on a marker', async () => {
  const onPress = jest.fn();
  await renderMap({
    markers: [{ id: '1', position: CENTER, accessibilityLabel: 'Kothrud Kings', onPress }],
  });

  await userEvent.press(screen.getByRole('button', { name: 'Kothrud Kings' }));

  expect(onPress).toHaveBeenCalled();
});

it('anchors a pin at its bottom edge', async () => {
  await renderMap({ markers: [{ id: 'pin', position: CENTER, anchor: 'bottom' }] });

  expect(getByType('MarkerView').props).toMatchObject({
    coordinate: [73.8, 18.5],
    anchor: { x: 0.5, y: 1 },
  });
});

it('draws the radius as a closed ring', async () => {
  await renderMap({ isRadiusVisible: true });

  const [ring] = getByType('ShapeSource').props.shape.coordinates;
  expect(ring[0]).toEqual([expect.closeTo(73.895, 3), 18.5]);
  expect(ring.at(-1)).toEqual(ring[0]);
});

it("filters boundaries to India's worldview", async () => {
  await renderMap();

  expect(getByType('LineLayer').props).toMatchObject({
    id: 'admin-0-boundary',
    existing: true,
    filter: expect.arrayContaining([['match', ['get', 'worldview'], ['all', 'IN'], true, false]]),
  });
});

it('uses the dark style in the dark theme', async () => {
  await renderMap({ appearance: 'dark' });

  expect(getByType('MapView')).toHaveProp('styleURL', 'mapbox://styles/mapbox/dark-v11');
});

it('renders the fallback when the style fails to load', async () => {
  await renderMap();

  await fireEvent(getByType('MapView'), 'mapLoadingError');

  expect(screen.getByText('Map unavailable')).toBeOnTheScreen();
});

it('keeps the map when a tile fails after the style has loaded', async () => {
  await renderMap();
  await fireEvent(getByType('MapView'), 'didFinishLoadingStyle');

  await fireEvent(getByType('MapView'), 'mapLoadingError');

  expect(screen.queryByText('Map unavailable')).not.toBeOnTheScreen();
});
