import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PlaceKind, useReturnPlace } from '../../components/places';
import { NavigationHeader, Screen, SearchField } from '../../components/ui';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { useSearchTerm } from '../../hooks/useSearchTerm';
import { useSignedInUser } from '../../hooks/useSignedInUser';
import { Routes } from '../../navigation/routes';
import { useStyles } from '../../theme';
import { PickerShortcuts } from './PickerShortcuts';
import { PickerSuggestions } from './PickerSuggestions';
import { PlaceSearchResults } from './PlaceSearchResults';

export function PlacePickerScreen({ navigation, route }) {
  const { kind, returnRouteName, currentPlace, recentVenues = [] } = route.params;
  const { t } = useTranslation();
  const returnPlace = useReturnPlace();
  const insets = useSafeAreaInsets();
  const styles = useStyles(createStyles);
  const { homePlace } = useSignedInUser();
  const deviceLocation = useDeviceLocation();
  const [text, setText] = useState('');
  const searchTerm = useSearchTerm(text);
  const origin = currentPlace ?? deviceLocation.position ?? homePlace;
  const isVenue = kind === PlaceKind.VENUE;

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
        autoFocus={recentVenues.length === 0}
        style={styles.searchField}
      />
      <KeyboardAwareScrollView
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <PickerShortcuts
          kind={kind}
          isCompact={Boolean(searchTerm)}
          onOpenMap={() => openMap({ initialName: text })}
          onPosition={position => openMap({ initialName: text, initialPin: position })}
        />
        {searchTerm ? (
          <PlaceSearchResults
            kind={kind}
            searchTerm={searchTerm}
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
