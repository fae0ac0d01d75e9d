import { screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

import { FormField, SubmitButton } from '.';
import { pressButtons, renderScreen } from '../../../dev/testing';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { FormLayout, PickerField } from '../ui';
import { FIELD_TOP_CLEARANCE } from '../ui/FormLayout';

const FIELD_OFFSET = 700;

function VenueFormScreen() {
  const form = useSubmitForm({ defaultValues: { venue: '' }, onSubmit: jest.fn() });

  return (
    <FormLayout footer={<SubmitButton form={form} label="Save" />}>
      <FormField
        as={PickerField}
        control={form.control}
        name="venue"
        label="Venue"
        rules={{ required: 'Missing' }}
      />
    </FormLayout>
  );
}

it('scrolls to an invalid field on submit', async () => {
  View.prototype.measureLayout.mockImplementation((parent, onSuccess) =>
    onSuccess(0, FIELD_OFFSET),
  );
  const { user } = await renderScreen(VenueFormScreen);

  await pressButtons(user, 'Save');

  await screen.findByText('Missing');
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({
    y: FIELD_OFFSET - FIELD_TOP_CLEARANCE,
  });
});
