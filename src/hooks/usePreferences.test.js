import { createFakeServices } from '../../dev/fakes';
import { createFakeDevice } from '../../dev/fakes/device';
import { pressButtons, renderScreen } from '../../dev/testing';
import { Button } from '../components/ui';
import { i18n } from '../locales';
import { usePreferences } from './usePreferences';

function LanguageScreen() {
  const { updatePreferences } = usePreferences();

  return <Button label="English" onPress={() => updatePreferences({ language: 'en' })} />;
}

function renderOnDevice(language) {
  const services = createFakeServices({ device: createFakeDevice({ language }) });
  return renderScreen(LanguageScreen, { services });
}

it.each([
  ['hi', 'hi'],
  ['ta', 'en'],
])('maps the device language %s to %s', async (deviceLanguage, expected) => {
  await renderOnDevice(deviceLanguage);

  expect(i18n.language).toBe(expected);
});

it('prefers the chosen language to the device’s', async () => {
  const { user } = await renderOnDevice('hi');

  await pressButtons(user, 'English');

  expect(i18n.language).toBe('en');
});
