import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createFakeServices } from '../../dev/fakes';
import { createNearestPage, createPlace, enterForeground, renderScreen } from '../../dev/testing';
import { LocationStatus, PermissionStatus } from '../services/statuses';
import { useSearchCenter } from './useSearchCenter';

const DEVICE_POSITION = { lat: 18.55912, lng: 73.78684 };
const DEVICE_CENTER_TEXT = 'Baner, Pune at 18.559 73.787, cause null';
const HOME_CENTER_TEXT = 'Kothrud, Pune at 18.5074 73.8077';

let services;

beforeEach(() => {
  services = createFakeServices();
  services.location.setPosition(DEVICE_POSITION);
});

function SearchCenterScreen() {
  const { center, label, fallbackCause } = useSearchCenter();
  return <Text>{`${label} at ${center.lat} ${center.lng}, cause ${fallbackCause}`}</Text>;
}

function renderSearchCenter(nearestPlaces = [createPlace({ label: 'Baner, Pune' })]) {
  const api = { 'GET /places/nearest': createNearestPage(nearestPlaces) };
  return renderScreen(SearchCenterScreen, { services, api });
}

it('uses the rounded device position', async () => {
  await renderSearchCenter();

  expect(await screen.findByText(DEVICE_CENTER_TEXT)).toBeOnTheScreen();
});

it('uses the home locality while the fix is pending', async () => {
  services.location.getCurrentPosition = () => new Promise(() => {});

  await renderSearchCenter();

  expect(screen.getByText(`${HOME_CENTER_TEXT}, cause null`)).toBeOnTheScreen();
});

it('does not prompt for the permission', async () => {
  services.location.setPermissionStatus(PermissionStatus.NOT_ASKED);

  await renderSearchCenter();

  expect(await screen.findByText(`${HOME_CENTER_TEXT}, cause not_asked`)).toBeOnTheScreen();
});

it('uses the home locality outside India', async () => {
  await renderSearchCenter([]);

  expect(await screen.findByText(`${HOME_CENTER_TEXT}, cause outside_india`)).toBeOnTheScreen();
});

it('reads the location again on foreground', async () => {
  services.location.setFailure(LocationStatus.SWITCHED_OFF);
  await renderSearchCenter();
  await screen.findByText(`${HOME_CENTER_TEXT}, cause switched_off`);
  services.location.setPosition(DEVICE_POSITION);

  await enterForeground();

  expect(await screen.findByText(DEVICE_CENTER_TEXT)).toBeOnTheScreen();
});

it('forgets the position on relaunch', async () => {
  await renderSearchCenter();
  await screen.findByText(DEVICE_CENTER_TEXT);
  services.location.getCurrentPosition = () => new Promise(() => {});

  await renderSearchCenter();

  expect(screen.getByText(`${HOME_CENTER_TEXT}, cause null`)).toBeOnTheScreen();
});
