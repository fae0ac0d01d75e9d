import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RestrictionNote } from '../../components/form';
import { Banner } from '../../components/ui';
import { useWriteRestriction } from '../../hooks/useWriteRestriction';
import { useStyles } from '../../theme';

/** Shows the buttons in `children`, or the reason why the moderator cannot use them. */
export function RulingControls({ canRule, children }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const restriction = useWriteRestriction();

  if (!canRule) {
    return <Banner icon="scale-balance" message={t('errors.conflict_of_interest')} />;
  }
  return (
    <View style={styles.controls}>
      {children}
      <RestrictionNote restriction={restriction} />
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    controls: { gap: spacing.xs },
  });
