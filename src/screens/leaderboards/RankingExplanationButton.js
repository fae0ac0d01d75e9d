import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton, IconTile, ListItem, ModalSheet } from '../../components/ui';
import { useStyles } from '../../theme';

const RANKING_RULES = [
  { name: 'clubs', icon: 'shield-check-outline' },
  { name: 'players', icon: 'account-check-outline' },
  { name: 'matches', icon: 'check-decagram-outline' },
  { name: 'ties', icon: 'podium' },
];

export function RankingExplanationButton() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = t('leaderboards.explanation.title');

  return (
    <>
      <IconButton
        icon="information-outline"
        label={title}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      />
      <ModalSheet isVisible={isSheetVisible} title={title} onClose={() => setIsSheetVisible(false)}>
        {RANKING_RULES.map(({ name, icon }) => (
          <ListItem
            key={name}
            leading={<IconTile icon={icon} />}
            title={t(`leaderboards.explanation.rules.${name}`)}
            subtitle={t(`leaderboards.explanation.ruleDescriptions.${name}`)}
          />
        ))}
      </ModalSheet>
    </>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    // Aligns the icon, not its touch target, with the screen margin.
    button: { marginRight: -spacing.md },
  });
