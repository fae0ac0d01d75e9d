import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlayerListItem } from '../../../components/PlayerListItem';
import { Button, CheckMark, Sheet, StatusBadge } from '../../../components/ui';
import { useStyles } from '../../../theme';
import { toggleItem } from '../../../utils/toggleItem';

export function AttendanceSheet({ isVisible, players, selectedIds, onChange, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const areAllSelected = selectedIds.length === players.length;

  return (
    <Sheet isVisible={isVisible} title={t('matches.attendance.label')} onClose={onClose}>
      <View style={styles.toolbar}>
        <StatusBadge
          label={t('matches.attendance.selected', {
            selectedCount: selectedIds.length,
            totalCount: players.length,
          })}
        />
        <Button
          label={areAllSelected ? t('matches.attendance.clear') : t('matches.attendance.selectAll')}
          variant="text"
          size="small"
          onPress={() => onChange(areAllSelected ? [] : players.map(({ id }) => id))}
          style={styles.selectionButton}
        />
        <Button label={t('common.done')} size="small" onPress={onClose} />
      </View>
      {players.map(player => (
        <PlayerListItem
          key={player.id}
          player={player}
          role="checkbox"
          aria-checked={selectedIds.includes(player.id)}
          trailing={<CheckMark isChecked={selectedIds.includes(player.id)} />}
          onPress={() => onChange(toggleItem(selectedIds, player.id))}
        />
      ))}
    </Sheet>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    toolbar: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.lg,
    },
    selectionButton: { marginLeft: 'auto' },
  });
