import { Routes } from '../../navigation/routes';
import { PlaceMapScreen } from './PlaceMapScreen';
import { PlacePickerScreen } from './PlacePickerScreen';

export const placeScreens = {
  [Routes.PLACE_PICKER]: PlacePickerScreen,
  [Routes.PLACE_MAP]: PlaceMapScreen,
};
