import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListItem, OptionSheet } from '../../../components/ui';
import { usePreferences } from '../../../hooks/usePreferences';
import { LANGUAGE_OPTIONS } from '../../../locales';

const APPEARANCE_ICONS = {
  system: 'cellphone',
  light: 'white-balance-sunny',
  dark: 'weather-night',
};

export function LanguageItem() {
  const { t } = useTranslation();

  return (
    <PreferenceItem
      name="language"
      icon="translate"
      title={t('settings.language')}
      options={LANGUAGE_OPTIONS}
    />
  );
}

export function AppearanceItem() {
  const { t } = useTranslation();
  const options = Object.entries(APPEARANCE_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`settings.appearance.options.${value}`),
  }));

  return (
    <PreferenceItem
      name="appearance"
      icon="white-balance-sunny"
      title={t('settings.appearance.title')}
      options={options}
    />
  );
}

function PreferenceItem({ name, icon, title, options }) {
  const { [name]: value, updatePreferences } = usePreferences();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <ListItem
        icon={icon}
        title={title}
        value={options.find(option => option.value === value).label}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={title}
        options={options}
        value={value}
        onChange={selectedValue => updatePreferences({ [name]: selectedValue })}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
