import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  HeroLayout,
  NavigationHeader,
  Placeholder,
  PlaceholderBlock,
} from '../../../components/ui';
import { avatarSizes, useStyles } from '../../../theme';

export function MatchPlaceholder() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const clubShape = (
    <View style={styles.column}>
      <PlaceholderBlock width={avatarSizes.xxl} height={avatarSizes.xxl} radius="heroCard" />
      <PlaceholderBlock width="80%" height={14} />
    </View>
  );
  const hero = (
    <Placeholder style={styles.hero}>
      <View style={styles.matchup}>
        {clubShape}
        <View style={styles.column}>
          <PlaceholderBlock width="70%" height={24} />
          <PlaceholderBlock width="50%" height={14} />
        </View>
        {clubShape}
      </View>
      <PlaceholderBlock height={60} radius="card" />
    </Placeholder>
  );

  return (
    <HeroLayout header={<NavigationHeader title={t('matches.detail.title')} />} hero={hero}>
      <PlaceholderBlock height={190} radius="card" />
      <PlaceholderBlock width="35%" height={20} />
      <PlaceholderBlock height={120} radius="card" />
    </HeroLayout>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    hero: { gap: spacing.md },
    matchup: { flexDirection: 'row', alignItems: 'center' },
    column: { flex: 1, alignItems: 'center', gap: spacing.sm },
  });
