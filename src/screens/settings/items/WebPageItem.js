import { useTranslation } from 'react-i18next';

import { Icon, ListItem } from '../../../components/ui';
import { useOpenUrl } from '../../../hooks/useOpenUrl';

/** A row that opens `url` in the browser. Remaining props go to `ListItem`. */
export function WebPageItem({ url, ...itemProps }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl(t('common.pageFailed'));

  return (
    <ListItem
      role="link"
      trailing={<Icon name="open-in-new" color="onSurfaceMuted" />}
      onPress={() => openUrl(url)}
      {...itemProps}
    />
  );
}
