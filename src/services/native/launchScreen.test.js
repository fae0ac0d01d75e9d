import BootSplash from 'react-native-bootsplash';

import { launchScreen } from './launchScreen';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

it('fades the launch screen out', async () => {
  await launchScreen.hide();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});
