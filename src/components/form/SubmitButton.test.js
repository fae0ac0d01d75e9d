import { screen } from '@testing-library/react-native';

import { FormField, FormTextField, SubmitButton } from '.';
import { pressButtons, renderScreen } from '../../../dev/testing';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { PickerField } from '../ui';

const SUMMARY_TEXT = 'Fix what’s marked above. Missing';

function VenueFormScreen({ route }) {
  const form = useSubmitForm({ defaultValues: route.params, onSubmit: jest.fn() });

  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        rules={{ required: 'Missing' }}
      />
      <FormField
        as={PickerField}
        control={form.control}
        name="venue"
        label="Venue"
        rules={{ required: 'Missing' }}
      />
      <SubmitButton form={form} label="Save" />
    </>
  );
}

async function submitInvalidValues(params) {
  const { user } = await renderScreen(VenueFormScreen, { params });
  await pressButtons(user, 'Save');
  await screen.findByText('Missing');
}

it('repeats the error of a field that cannot take the focus', async () => {
  await submitInvalidValues({ name: 'Riverside XI', venue: '' });

  expect(screen.getByText(SUMMARY_TEXT)).toBeOnTheScreen();
});

it('adds nothing to the error of a text field', async () => {
  await submitInvalidValues({ name: '', venue: 'Balewadi Ground' });

  expect(screen.queryByText(SUMMARY_TEXT)).not.toBeOnTheScreen();
});
