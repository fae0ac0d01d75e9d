import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../dev/testing';
import { API_URL } from '../../config';
import { AboutScreen } from './AboutScreen';

it.each([
  [/Terms and community rules/, '/terms'],
  [/Privacy policy/, '/privacy'],
  [/Data credits/, '/credits'],
])('opens %s in the browser', async (name, expectedPath) => {
  const { user, services } = await renderScreen(AboutScreen);

  await user.press(await screen.findByRole('link', { name }));

  expect(services.links.getOpenedUrls()).toEqual([`${API_URL}${expectedPath}`]);
});
