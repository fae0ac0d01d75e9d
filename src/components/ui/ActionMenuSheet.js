import { StyleSheet } from 'react-native';

import { useStyles } from '../../theme';
import { Banner } from './Banner';
import { IconTile } from './IconTile';
import { ListItem } from './ListItem';
import { ModalSheet } from './ModalSheet';

function getActionTone({ disabled, isDestructive }) {
  if (disabled) {
    return 'neutral';
  }
  return isDestructive ? 'error' : 'primary';
}

/**
 * A menu of `actions`, each `{ label, icon, onPress, description?, isDestructive?, disabled? }`.
 * A press calls `onClose` first, then the action. `notice` is a message about all of them.
 */
export function ActionMenuSheet({ isVisible, title, notice, actions, onClose }) {
  const styles = useStyles(createStyles);

  function runAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <ModalSheet isVisible={isVisible} title={title} onClose={onClose}>
      {notice && <Banner tone="warning" message={notice} style={styles.notice} />}
      {actions.map(action => (
        <ListItem
          key={action.label}
          aria-label={action.label}
          accessibilityHint={action.description}
          title={action.label}
          subtitle={action.description}
          leading={<IconTile icon={action.icon} tone={getActionTone(action)} />}
          isDestructive={action.isDestructive && !action.disabled}
          hasChevron={!action.disabled}
          disabled={action.disabled}
          onPress={() => runAction(action)}
        />
      ))}
    </ModalSheet>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    notice: { marginBottom: spacing.sm },
  });
