import { useEffect, useSyncExternalStore } from 'react';
import type { PanelConfig } from '../config';
import { deviceControls } from '../device/deviceState';
import { AlarmForm } from './AlarmForm';
import {
  findSelectedSite,
  LocationControls,
  setLocation,
} from './LocationControls';
import { SegmentedControl } from './SegmentedControl';

const permissionLabels = { allowed: 'Allowed', denied: 'Denied' };

const systemActionLabels = {
  openSettings: 'Opened the system settings of',
  openDirections: 'Opened directions to',
  shareText: 'Shared',
};

export function Panel({ config }: { config: PanelConfig }) {
  const { subscribe, getState, updateState } = deviceControls;
  const state = useSyncExternalStore(subscribe, getState);
  const site = findSelectedSite(config.sites, state);

  useEffect(() => {
    if (!site && config.sites[0]) {
      setLocation('atSite', config.sites[0]);
    }
  }, [config.sites, site]);

  return (
    <aside>
      <header>
        <h1>Mastline preview</h1>
        <p>The app against the real server, with a simulated phone.</p>
      </header>
      <section>
        <h2>Phone</h2>
        <SegmentedControl
          label="Network"
          options={{ online: 'Online', offline: 'Offline' }}
          value={state.isOffline ? 'offline' : 'online'}
          onChange={value => updateState({ isOffline: value === 'offline' })}
        />
        {site && (
          <LocationControls sites={config.sites} site={site} state={state} />
        )}
        <SegmentedControl
          label="Camera"
          options={permissionLabels}
          value={state.camera}
          onChange={camera => updateState({ camera })}
        />
        <SegmentedControl
          label="Gallery"
          options={permissionLabels}
          value={state.gallery}
          onChange={gallery => updateState({ gallery })}
        />
        {state.lastSystemAction && (
          <p role="status">
            {systemActionLabels[state.lastSystemAction.type]}{' '}
            {state.lastSystemAction.text}
          </p>
        )}
      </section>
      {site && config.apiKey && (
        <AlarmForm apiKey={config.apiKey} siteCode={site.code} />
      )}
      {config.logins.length > 0 && (
        <section>
          <h2>Test logins</h2>
          {config.logins.map(({ role, email, password }) => (
            <div key={email} className="row">
              <span>{role}</span>
              <div className="login">
                <code>{email}</code>
                <code>{password}</code>
              </div>
            </div>
          ))}
        </section>
      )}
    </aside>
  );
}
