import { useTranslation } from 'react-i18next';

import { IconTile, ListItem, ModalSheet, StatusBadge } from '../../../components/ui';
import { formatTrustPoints, TRUST_PARTS } from './trustParts';

export function TrustExplanationSheet({ breakdown, isVisible, onClose }) {
  const { t } = useTranslation();

  return (
    <ModalSheet isVisible={isVisible} title={t('clubs.trust.explain')} onClose={onClose}>
      {TRUST_PARTS.map(({ name, icon }) => (
        <ListItem
          key={name}
          leading={<IconTile icon={icon} />}
          title={t(`clubs.trust.parts.${name}`)}
          subtitle={t(`clubs.trust.partDescriptions.${name}`)}
          trailing={breakdown && <StatusBadge label={formatTrustPoints(breakdown[name])} />}
        />
      ))}
    </ModalSheet>
  );
}
