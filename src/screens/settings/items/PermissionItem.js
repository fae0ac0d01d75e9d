import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ListItem, ModalSheet } from '../../../components/ui';
import { useServices } from '../../../hooks/useServices';
import { useStyles } from '../../../theme';

/** A row that opens a sheet with `children` and a link to the system settings. */
export function PermissionItem({ icon, title, value, children }) {
  const { t } = useTranslation();
  const { links } = useServices();
  const styles = useStyles(createStyles);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <ListItem icon={icon} title={title} value={value} onPress={() => setIsSheetVisible(true)} />
      <ModalSheet isVisible={isSheetVisible} title={title} onClose={() => setIsSheetVisible(false)}>
        <View style={styles.content}>
          {children}
          <Button
            icon="cog-outline"
            label={t('settings.openSystemSettings')}
            variant="tonal"
            onPress={() => links.openSettings()}
          />
        </View>
      </ModalSheet>
    </>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    content: { gap: spacing.md, paddingTop: spacing.xs },
  });
