import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ClubListItem } from '../../../components/ClubListItem';
import { LabeledControl, ListCard, PickerField } from '../../../components/ui';
import { useRouteResult } from '../../../hooks/useRouteResult';
import { Routes } from '../../../navigation/routes';

/** `value` is null or a ClubSummary. */
export function OpponentField({ fromClubId, value, onChange, error }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const label = t('challenges.post.opponent');
  const openPicker = () => navigation.navigate(Routes.OPPONENT_PICKER, { fromClubId });
  useRouteResult('pickedOpponent', onChange);

  if (!value) {
    return (
      <PickerField
        label={label}
        placeholder={t('challenges.post.opponentPlaceholder')}
        icon="shield-search"
        trailingIcon="chevron-right"
        error={error}
        onPress={openPicker}
      />
    );
  }

  return (
    <LabeledControl label={label}>
      <ListCard>
        <ClubListItem
          club={value}
          aria-label={label}
          aria-valuetext={value.name}
          hasChevron
          onPress={openPicker}
        />
      </ListCard>
    </LabeledControl>
  );
}
