export { LocalityField } from './LocalityField';
export { LocateButton } from './LocateButton';
export { LocationBanner } from './LocationBanner';
export { createPinMarker } from './pinMarker';
export { PlaceKind, useReturnPlace } from './usePlacePicker';
export { VenueField } from './VenueField';
