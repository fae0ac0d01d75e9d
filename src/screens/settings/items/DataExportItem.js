import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { ListItem, Spinner } from '../../../components/ui';
import { useFeedback } from '../../../hooks/useFeedback';
import { useServices } from '../../../hooks/useServices';
import { api, getErrorMessage } from '../../../services/api';

const EXPORT_FILE_NAME = 'tappa-data.json';
// A subscription would download the export again on each return to the foreground.
const REQUEST_OPTIONS = { subscribe: false, forceRefetch: true };

export function DataExportItem() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { share } = useServices();
  const { showError } = useFeedback();
  const [isBusy, setIsBusy] = useState(false);

  function shareExport(accountExport) {
    return share
      .shareJsonFile(EXPORT_FILE_NAME, accountExport)
      .catch(() => showError(t('settings.download.shareFailed')));
  }

  async function exportData() {
    setIsBusy(true);
    await dispatch(api.endpoints.exportAccount.initiate(undefined, REQUEST_OPTIONS))
      .unwrap()
      .then(shareExport, error => showError(getErrorMessage(error)));
    setIsBusy(false);
  }

  return (
    <ListItem
      icon="download-outline"
      title={t('settings.download.title')}
      trailing={isBusy && <Spinner />}
      disabled={isBusy}
      onPress={exportData}
    />
  );
}
