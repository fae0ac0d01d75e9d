import { screen } from '@testing-library/react-native';

import { mockRoute, pressButtons } from '../../../dev/testing';
import { createOwnedClub } from '../../../dev/testing/clubFactories';
import { renderClubScreen } from '../../../dev/testing/renderClubScreen';
import { EditClubScreen } from './EditClubScreen';

it('saves a new name and keeps the other fields', async () => {
  const club = createOwnedClub({ lat: 18.559, lng: 73.7868, localityId: 3 });
  const requests = mockRoute('PUT /clubs/:clubId', club);
  const { user } = await renderClubScreen(EditClubScreen, club);
  await user.paste(await screen.findByLabelText('Club name'), 'Baner Kings');

  await pressButtons(user, 'Save');

  await screen.findByText('Club saved');
  expect(requests[0].body).toMatchObject({
    name: 'Baner Kings',
    description: club.description,
    lat: 18.559,
    lng: 73.7868,
    localityId: 3,
  });
});

it('turns recruiting off', async () => {
  const club = createOwnedClub({ recruiting: true });
  const requests = mockRoute('PUT /clubs/:clubId', club);
  const { user } = await renderClubScreen(EditClubScreen, club);
  await user.press(await screen.findByRole('switch', { name: 'Recruiting' }));

  await pressButtons(user, 'Save');

  await screen.findByText('Club saved');
  expect(requests[0].body.recruiting).toBe(false);
});

it('removes the logo on save', async () => {
  const club = createOwnedClub({ logoUrl: '/media/logo/full.webp' });
  mockRoute('PUT /clubs/:clubId', club);
  const requests = mockRoute('DELETE /clubs/:clubId/logo', null);
  const { user } = await renderClubScreen(EditClubScreen, club);
  await pressButtons(user, 'Change logo', 'Remove');

  await pressButtons(user, 'Save');

  await screen.findByText('Club saved');
  expect(requests).toHaveLength(1);
});
