import { useTranslation } from 'react-i18next';

import { WriteButton } from '../../components/form';
import { useRuling } from './useRuling';

/** Confirms and sends the ruling `type`. See `useRuling` for `args`. */
export function RulingButton({ type, args, variant }) {
  const { t } = useTranslation();
  const ruling = useRuling(type);

  return (
    <WriteButton
      action={ruling}
      args={args}
      label={t(`moderation.rulings.labels.${type}`)}
      variant={variant}
      size="small"
    />
  );
}
