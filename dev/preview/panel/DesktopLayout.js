import { useEffect, useState } from 'react';

import { DeviceControls } from './DeviceControls';
import { DeviceOutput } from './DeviceOutput';
import { LastSms } from './LastSms';
import { TestLogins } from './TestLogins';

export function DesktopLayout() {
  const [preview, setPreview] = useState(null);

  useEffect(() => {
    const handleReady = event => setPreview(event.detail);
    window.addEventListener('previewready', handleReady);
    return () => window.removeEventListener('previewready', handleReady);
  }, []);

  return (
    <main className="desktop-layout">
      <iframe title="Tappa" src={`./index.html${window.location.search}`} />
      <aside>
        <TestLogins />
        <LastSms />
        {preview && <DeviceControls onChange={preview.updateDeviceSettings} />}
        {preview && <DeviceOutput services={preview.services} />}
      </aside>
    </main>
  );
}
