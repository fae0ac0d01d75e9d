import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ModalSheet, RadioList, SwitchField } from '../../../components/ui';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { api, RulingType } from '../../../services/api';
import { useStyles } from '../../../theme';
import { getPlayerName } from '../../../utils/players';

const SUSPENSION_TYPES = [RulingType.SUSPEND_FOR_7_DAYS, RulingType.SUSPEND_PERMANENTLY];

/** Suspends the author of `content`, with the terms chosen in a sheet. */
export function SuspendButton({ content }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const name = getPlayerName(content.author);
  const suspension = useWriteAction(api.endpoints.suspendAuthor, {
    successMessage: t('moderation.suspension.success', { name }),
  });

  function suspendAuthor(body) {
    setIsSheetVisible(false);
    suspension.run({ targetId: content.targetId, body });
  }

  return (
    <>
      <Button
        label={t('moderation.suspension.label')}
        variant="danger"
        size="small"
        isBusy={suspension.isBusy}
        disabled={suspension.isDisabled}
        onPress={() => setIsSheetVisible(true)}
      />
      <ModalSheet
        isVisible={isSheetVisible}
        title={t('moderation.suspension.title', { name })}
        onClose={() => setIsSheetVisible(false)}
      >
        <SuspensionTerms targetType={content.targetType} onConfirm={suspendAuthor} />
      </ModalSheet>
    </>
  );
}

function SuspensionTerms({ targetType, onConfirm }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [type, setType] = useState(RulingType.SUSPEND_FOR_7_DAYS);
  const [hideContent, setHideContent] = useState(true);
  const isPermanent = type === RulingType.SUSPEND_PERMANENTLY;
  const options = SUSPENSION_TYPES.map(value => ({
    value,
    label: t(`moderation.suspension.durations.${value}`),
    description: t(`moderation.suspension.descriptions.${value}`),
  }));

  return (
    <View style={styles.terms}>
      <RadioList options={options} value={type} onChange={setType} />
      <SwitchField
        label={t(`moderation.suspension.hideLabels.${targetType}`)}
        description={t('moderation.suspension.hideDescription')}
        value={hideContent}
        onChange={setHideContent}
      />
      <Button
        label={t(`moderation.suspension.confirmLabels.${type}`)}
        variant="danger"
        onPress={() => onConfirm({ isPermanent, hideContent })}
      />
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    terms: { gap: spacing.md, paddingTop: spacing.xs },
  });
