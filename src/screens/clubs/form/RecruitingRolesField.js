import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow, LabeledControl } from '../../../components/ui';
import { PlayerRole } from '../../../services/api';
import { toggleItem } from '../../../utils/toggleItem';

export function RecruitingRolesField({ value: selectedRoles, onChange }) {
  const { t } = useTranslation();

  return (
    <LabeledControl
      label={t('clubs.form.recruitingRoles')}
      hint={t('clubs.form.recruitingRolesHint')}
    >
      <ChipRow>
        {Object.values(PlayerRole).map(role => (
          <View key={role} style={styles.halfWidthCell}>
            <Chip
              label={t(`cricket.roles.${role}`)}
              icon={selectedRoles.includes(role) ? 'check' : 'plus'}
              isSelected={selectedRoles.includes(role)}
              onPress={() => onChange(toggleItem(selectedRoles, role))}
            />
          </View>
        ))}
      </ChipRow>
    </LabeledControl>
  );
}

const styles = StyleSheet.create({
  halfWidthCell: { flexGrow: 1, flexBasis: '40%' },
});
