import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenuSheet } from './ActionMenuSheet';
import { IconButton } from './IconButton';

/** A header button that opens an `ActionMenuSheet` with `title` and `actions`. */
export function MoreOptionsButton({ title, actions }) {
  const { t } = useTranslation();
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('common.moreOptions')}
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionMenuSheet
        isVisible={isMenuVisible}
        title={title}
        actions={actions}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}
