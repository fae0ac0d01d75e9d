import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, Field } from '../../../components/ui';
import { PlayerRole } from '../../../services/api';
import { toggleItem } from '../../../utils/toggleItem';

export function RecruitingRolesField({ value: selectedRoles, onChange }) {
  const { t } = useTranslation();

  return (
    <Field label={t('clubs.form.recruitingRoles')} hint={t('clubs.form.recruitingRolesHint')}>
      <ChipRow>
        {Object.values(PlayerRole).map(role => (
          <Chip
            key={role}
            label={t(`cricket.roles.${role}`)}
            isSelected={selectedRoles.includes(role)}
            onPress={() => onChange(toggleItem(selectedRoles, role))}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
