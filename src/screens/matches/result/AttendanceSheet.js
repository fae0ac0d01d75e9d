import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlayerListItem } from '../../../components/PlayerListItem';
import { Button, CheckMark, ModalSheet, StatusBadge } from '../../../components/ui';
import { useStyles } from '../../../theme';
import { toggleItem } from '../../../utils/toggleItem';
import { getAvailabilityState } from '../availabilityStates';

export function AttendanceSheet({ isVisible, squad, selectedIds, onChange, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const hasSelection = selectedIds.length > 0;
  const toolbar = (
    <View style={styles.toolbar}>
      <StatusBadge
        label={t('matches.attendance.selected', {
          selectedCount: selectedIds.length,
          totalCount: squad.length,
        })}
      />
      <Button
        label={hasSelection ? t('matches.attendance.clear') : t('matches.attendance.selectAll')}
        variant="text"
        size="small"
        onPress={() => onChange(hasSelection ? [] : squad.map(({ player }) => player.id))}
        style={styles.selectionButton}
      />
      <Button label={t('common.done')} size="small" onPress={onClose} />
    </View>
  );

  return (
    <ModalSheet
      isVisible={isVisible}
      title={t('matches.attendance.label')}
      toolbar={toolbar}
      onClose={onClose}
    >
      {squad.map(({ player, available }) => (
        <PlayerListItem
          key={player.id}
          player={player}
          detail={t(`matches.squad.states.${getAvailabilityState(available).key}`)}
          role="checkbox"
          aria-checked={selectedIds.includes(player.id)}
          trailing={<CheckMark isChecked={selectedIds.includes(player.id)} />}
          onPress={() => onChange(toggleItem(selectedIds, player.id))}
        />
      ))}
    </ModalSheet>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    toolbar: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.lg,
      paddingBottom: spacing.sm,
    },
    selectionButton: { marginLeft: 'auto' },
  });
