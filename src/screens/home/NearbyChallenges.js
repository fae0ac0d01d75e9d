import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NearbyChallengeCard } from '../../components/NearbyChallengeCard';
import { SectionHeader } from '../../components/ui';
import { DiscoverSegment, Routes } from '../../navigation/routes';
import { useStyles } from '../../theme';

export function NearbyChallenges({ challenges }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);

  if (challenges.length === 0) {
    return null;
  }

  return (
    <View>
      <SectionHeader
        title={t('home.nearby.title')}
        actionLabel={t('common.seeAll')}
        onAction={() =>
          navigation.navigate(Routes.DISCOVER, { segment: DiscoverSegment.CHALLENGES })
        }
      />
      <View style={styles.cards}>
        {challenges.map(challenge => (
          <NearbyChallengeCard key={challenge.id} challenge={challenge} />
        ))}
      </View>
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    cards: { gap: spacing.md },
  });
