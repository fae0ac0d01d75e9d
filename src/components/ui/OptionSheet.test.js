import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { DeviceEventEmitter } from 'react-native';

import { getButton, pressButtons, renderScreen } from '../../../dev/testing';
import { Button } from './Button';
import { OptionSheet } from './OptionSheet';

const OPTIONS = [
  { value: 5, label: '5 km' },
  { value: 10, label: '10 km' },
];

function RadiusScreen() {
  const [radiusKm, setRadiusKm] = useState(5);
  const [isVisible, setIsVisible] = useState(false);

  return (
    <>
      <Button label={`Within ${radiusKm} km`} onPress={() => setIsVisible(true)} />
      <OptionSheet
        isVisible={isVisible}
        title="Distance"
        options={OPTIONS}
        value={radiusKm}
        onChange={setRadiusKm}
        onClose={() => setIsVisible(false)}
      />
    </>
  );
}

async function openSheet() {
  const testContext = await renderScreen(RadiusScreen);
  await pressButtons(testContext.user, 'Within 5 km');
  return testContext;
}

it('checks the current option', async () => {
  await openSheet();

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('5 km');
});

it('closes with the pressed option selected', async () => {
  const { user } = await openSheet();

  await user.press(screen.getByRole('radio', { name: '10 km' }));

  expect(screen.queryByText('Distance')).not.toBeOnTheScreen();
  expect(getButton('Within 10 km')).toBeOnTheScreen();
});

it('plays the selection haptic', async () => {
  const { user, services } = await openSheet();

  await user.press(screen.getByRole('radio', { name: '10 km' }));

  expect(services.haptics.getPlayedFeedback()).toEqual(['selection']);
});

it('closes on the Android back button without leaving the screen', async () => {
  await openSheet();

  await act(() => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(screen.queryByText('Distance')).not.toBeOnTheScreen();
  expect(getButton('Within 5 km')).toBeOnTheScreen();
});
