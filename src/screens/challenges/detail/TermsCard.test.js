import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../../dev/fakes';
import { createNearestPage, renderScreen } from '../../../../dev/testing';
import { createChallenge } from '../../../../dev/testing/challengeFactories';
import { PermissionStatus } from '../../../services/statuses';
import { TermsCard } from './TermsCard';

function renderTerms(overrides, options) {
  const challenge = createChallenge(overrides);
  return renderScreen(() => <TermsCard challenge={challenge} />, {
    api: { 'GET /places/nearest': createNearestPage() },
    ...options,
  });
}

it('shows a fee of 0 as "Free"', async () => {
  await renderTerms({ entryFeeInr: 0 });

  expect(await screen.findByText('Free')).toBeOnTheScreen();
});

it.each([
  ['the device', PermissionStatus.GRANTED, 'Venue · 3.9 km'],
  ['the home locality', PermissionStatus.DENIED, 'Venue · 14 km'],
])('measures from %s when location is %s', async (_, permissionStatus, expectedLabel) => {
  const services = createFakeServices();
  services.location.setPosition({ lat: 18.6, lng: 73.8 });
  services.location.setPermissionStatus(permissionStatus);

  await renderTerms({ venueLat: 18.63, venueLng: 73.82 }, { services });

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});
