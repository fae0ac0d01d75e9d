import { fireEvent, render, screen } from '@testing-library/react-native';

import { ThemeProvider } from '../../src/theme';
import { FakeMapView } from './FakeMapView';

it('reports a tap on the top of the circle as radiusKm north of center', async () => {
  const onPress = jest.fn();
  await render(
    <ThemeProvider appearance="light" language="en">
      <FakeMapView center={{ lat: 18.5, lng: 73.8 }} radiusKm={10} onPress={onPress} />
    </ThemeProvider>,
  );

  await fireEvent.press(screen.getByTestId('map'), {
    nativeEvent: { locationX: 195, locationY: 108 },
  });

  expect(onPress).toHaveBeenCalledWith({ lat: expect.closeTo(18.59, 3), lng: 73.8 });
});
