import { StyleSheet, View } from 'react-native';

import { avatarSizes, useStyles } from '../../theme';
import { Card } from './Card';
import { HeroLayout } from './HeroLayout';
import { Placeholder, PlaceholderBlock } from './Placeholder';

const DEFAULT_ITEM_COUNTS = { row: 10, card: 5 };

/** @param {{ variant?: 'row' | 'card', count?: number }} props */
export function ListPlaceholder({ variant = 'row', count = DEFAULT_ITEM_COUNTS[variant] }) {
  const styles = useStyles(createStyles);
  const Item = variant === 'card' ? CardShape : RowShape;

  return (
    <Placeholder style={[styles.list, variant === 'card' && styles.cardList]}>
      {Array.from({ length: count }, (_, index) => (
        <Item key={index} />
      ))}
    </Placeholder>
  );
}

/** The shape of a detail screen: a summary card, a section title and rows. */
export function DetailPlaceholder() {
  const styles = useStyles(createStyles);

  return (
    <Placeholder style={styles.list}>
      <PlaceholderBlock height={168} radius="heroCard" />
      <DetailShapes />
    </Placeholder>
  );
}

/** The shape of a `HeroLayout`, already on green. */
export function HeroPlaceholder({ header }) {
  const styles = useStyles(createStyles);
  const hero = (
    <Placeholder style={styles.card}>
      <RowShape avatarSize={avatarSizes.hero} />
      <PlaceholderBlock height={60} radius="card" />
    </Placeholder>
  );

  return (
    <HeroLayout header={header} hero={hero}>
      <DetailShapes />
    </HeroLayout>
  );
}

function DetailShapes() {
  return (
    <>
      <CardShape />
      <PlaceholderBlock width="40%" height={20} />
      <RowShape />
      <RowShape />
      <RowShape />
    </>
  );
}

function RowShape({ avatarSize = avatarSizes.lg }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.row}>
      <PlaceholderBlock width={avatarSize} height={avatarSize} radius="card" />
      <View style={styles.lines}>
        <PlaceholderBlock width="55%" height={14} />
        <PlaceholderBlock width="75%" height={11} />
      </View>
    </View>
  );
}

function CardShape() {
  const styles = useStyles(createStyles);

  return (
    <Card style={styles.card}>
      <RowShape />
      <PlaceholderBlock height={54} />
    </Card>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    list: {
      flexShrink: 1,
      gap: spacing.md,
      paddingVertical: spacing.sm,
      paddingHorizontal: spacing.screenMargin,
      overflow: 'hidden',
    },
    cardList: { paddingTop: 0 },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    lines: { flex: 1, gap: spacing.sm },
    card: { gap: spacing.md },
  });
