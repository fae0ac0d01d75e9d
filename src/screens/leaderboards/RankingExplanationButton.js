import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, IconTile, ListItem, Sheet } from '../../components/ui';

const RANKING_RULES = [
  { name: 'clubs', icon: 'shield-check-outline' },
  { name: 'players', icon: 'account-check-outline' },
  { name: 'matches', icon: 'check-decagram-outline' },
  { name: 'ties', icon: 'podium' },
];

export function RankingExplanationButton() {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = t('leaderboards.explanation.title');

  return (
    <>
      <IconButton
        icon="information-outline"
        label={title}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet isVisible={isSheetVisible} title={title} onClose={() => setIsSheetVisible(false)}>
        {RANKING_RULES.map(({ name, icon }) => (
          <ListItem
            key={name}
            leading={<IconTile icon={icon} />}
            title={t(`leaderboards.explanation.rules.${name}`)}
            subtitle={t(`leaderboards.explanation.ruleDescriptions.${name}`)}
          />
        ))}
      </Sheet>
    </>
  );
}
