import { StyleSheet, View } from 'react-native';

import { Card, Placeholder, PlaceholderBlock } from '../../../components/ui';
import { avatarSizes, useStyles } from '../../../theme';

const HERO_HEIGHT = 146;
const TERM_COUNT = 4;

export function ChallengePlaceholder() {
  const styles = useStyles(createStyles);

  return (
    <Placeholder style={styles.content}>
      <PlaceholderBlock height={HERO_HEIGHT} radius="heroCard" />
      <PlaceholderBlock width="55%" height={20} />
      <Card style={styles.terms}>
        {Array.from({ length: TERM_COUNT }, (_, index) => (
          <View key={index} style={styles.term}>
            <PlaceholderBlock width={avatarSizes.md} height={avatarSizes.md} />
            <View style={styles.lines}>
              <PlaceholderBlock width="30%" height={11} />
              <PlaceholderBlock width="60%" height={14} />
            </View>
          </View>
        ))}
      </Card>
    </Placeholder>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    content: { gap: spacing.lg, paddingHorizontal: spacing.screenMargin },
    terms: { gap: spacing.lg },
    term: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    lines: { flex: 1, gap: spacing.sm },
  });
