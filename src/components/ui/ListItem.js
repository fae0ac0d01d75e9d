import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../theme';
import { Icon } from './Icon';
import { ScalingPressable } from './ScalingPressable';
import { ThemedText } from './ThemedText';

/**
 * A row without horizontal padding. Remaining props go to its pressable area.
 *
 * @param {object} props
 * @param {string} [props.value] Muted text before the chevron.
 * @param {React.ReactNode} [props.trailing] Static content inside the pressable area.
 * @param {React.ReactNode} [props.action] A control of its own, outside the pressable area.
 */
export function ListItem({
  title,
  titleLineCount = 3,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  action,
  isDestructive = false,
  onPress,
  hasChevron = Boolean(onPress) && !trailing && !action,
  style,
  ...pressableProps
}) {
  const styles = useStyles(createStyles);
  const Content = onPress ? ScalingPressable : View;

  return (
    <View style={[styles.row, style]}>
      <Content onPress={onPress} style={styles.content} {...pressableProps}>
        {leading}
        <ItemLabel
          title={title}
          titleLineCount={titleLineCount}
          subtitle={subtitle}
          icon={icon}
          isDestructive={isDestructive}
          isDisabled={pressableProps.disabled}
        />
        {Boolean(value) && (
          <ThemedText variant="subtitle" color="onSurfaceMuted" align="right" style={styles.value}>
            {value}
          </ThemedText>
        )}
        {trailing}
        {hasChevron && <Icon name="chevron-right" color="onSurfaceMuted" />}
      </Content>
      {action}
    </View>
  );
}

function ItemLabel({ title, titleLineCount, subtitle, icon, isDestructive, isDisabled }) {
  const styles = useStyles(createStyles);
  const enabledColor = isDestructive ? 'error' : 'onSurface';

  return (
    <>
      {icon && <Icon name={icon} size="lg" color={isDestructive ? 'error' : 'primary'} />}
      <View style={styles.text}>
        <ThemedText
          variant="rowTitle"
          color={isDisabled ? 'onSurfaceMuted' : enabledColor}
          numberOfLines={titleLineCount}
        >
          {title}
        </ThemedText>
        {Boolean(subtitle) && (
          <ThemedText variant="subtitle" color="onSurfaceMuted">
            {subtitle}
          </ThemedText>
        )}
      </View>
    </>
  );
}

const createStyles = ({ sizes, spacing }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    content: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: sizes.row,
      paddingVertical: spacing.sm,
    },
    text: { flex: 1 },
    value: { maxWidth: '40%' },
  });
