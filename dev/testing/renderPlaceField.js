import { PLACE_SCREENS } from './placePicker';
import { renderScreen } from './renderScreen';

/** Renders the place field `Field`, labelled "Place", with the real picker screens behind it. */
export async function renderPlaceField(Field, { props, ...options } = {}) {
  const onChange = jest.fn();
  const FieldScreen = () => <Field label="Place" value={null} onChange={onChange} {...props} />;

  const result = await renderScreen(FieldScreen, { screens: PLACE_SCREENS, ...options });
  return { ...result, onChange };
}
