import { loadDeviceSettings, LOCATION_PRESETS } from '../deviceSettings';

export function DeviceControls({ onChange }) {
  const { isOnline, location } = loadDeviceSettings();

  return (
    <section>
      <h2>Device</h2>
      <select
        aria-label="Location"
        defaultValue={location}
        onChange={event => onChange({ location: event.target.value })}
      >
        {Object.entries(LOCATION_PRESETS).map(([name, { label }]) => (
          <option key={name} value={name}>
            {label}
          </option>
        ))}
      </select>
      <label>
        <input
          type="checkbox"
          defaultChecked={isOnline}
          onChange={event => onChange({ isOnline: event.target.checked })}
        />
        Online
      </label>
    </section>
  );
}
