import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PlaceKind } from '../../components/places';
import { NavigationHeader, Screen, SearchField } from '../../components/ui';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { useSignedInUser } from '../../hooks/useSignedInUser';
import { Routes } from '../../navigation/routes';
import { useStyles } from '../../theme';
import { PickerShortcuts } from './PickerShortcuts';
import { PickerSuggestions } from './PickerSuggestions';
import { PlaceSearchResults } from './PlaceSearchResults';

const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 120;

/** Opened by `usePlacePicker`, which documents how the result is returned. */
export function PlacePickerScreen({ navigation, route }) {
  const { kind, returnRouteName, currentPlace, recentVenues = [] } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const styles = useStyles(createStyles);
  const { homePlace } = useSignedInUser();
  const deviceLocation = useDeviceLocation();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const origin = currentPlace ?? deviceLocation.position ?? homePlace;
  const isVenue = kind === PlaceKind.VENUE;

  const returnPlace = pickedPlace =>
    navigation.popTo(returnRouteName, { pickedPlace }, { merge: true });
  const openMap = initialValues =>
    navigation.navigate(Routes.PLACE_MAP, { kind, returnRouteName, origin, ...initialValues });
  const editVenue = ({ name, lat, lng }) =>
    openMap({ initialPin: { lat, lng }, initialName: name });

  return (
    <Screen>
      <NavigationHeader title={t(`places.picker.titles.${kind}`)} />
      <SearchField
        value={text}
        placeholder={t('places.picker.searchPlaceholder')}
        onChangeText={setText}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus={recentVenues.length === 0}
        style={styles.searchField}
      />
      <KeyboardAwareScrollView
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <PickerShortcuts
          onOpenMap={() => openMap({ initialName: text })}
          onPosition={position => openMap({ initialName: text, initialPin: position })}
        />
        {searchText.length >= MIN_QUERY_LENGTH ? (
          <PlaceSearchResults
            searchText={searchText}
            origin={origin}
            onSelect={isVenue ? editVenue : returnPlace}
          />
        ) : (
          <PickerSuggestions
            kind={kind}
            currentVenue={isVenue ? currentPlace : null}
            recentVenues={recentVenues}
            onEditVenue={editVenue}
            onSelectVenue={returnPlace}
          />
        )}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    searchField: { marginHorizontal: spacing.screenMargin, marginBottom: spacing.sm },
  });
