import type { PanelSite } from '../config';
import { deviceControls, type DeviceState } from '../device/deviceState';
import { SegmentedControl } from './SegmentedControl';

/** About 5.5 km, well beyond the 500 m that counts as on site. */
const FAR_AWAY_LATITUDE_OFFSET = 0.05;

const modeLabels = {
  atSite: 'At site',
  farAway: 'Far away',
  denied: 'Denied',
  noFix: 'No fix',
};

type Mode = keyof typeof modeLabels;

export function findSelectedSite(
  sites: PanelSite[],
  { position }: DeviceState,
): PanelSite | undefined {
  return sites.find(
    site =>
      site.lng === position.lng &&
      [site.lat, site.lat + FAR_AWAY_LATITUDE_OFFSET].includes(position.lat),
  );
}

function getMode(state: DeviceState, site: PanelSite): Mode {
  switch (state.locationStatus) {
    case 'located':
      return state.position.lat === site.lat ? 'atSite' : 'farAway';
    case 'denied':
    case 'blocked':
      return 'denied';
    default:
      return 'noFix';
  }
}

export function setLocation(mode: Mode, { lat, lng }: PanelSite): void {
  const statuses = {
    atSite: 'located',
    farAway: 'located',
    denied: 'blocked',
    noFix: 'timeout',
  } as const;
  deviceControls.updateState({
    locationStatus: statuses[mode],
    position: {
      lat: mode === 'farAway' ? lat + FAR_AWAY_LATITUDE_OFFSET : lat,
      lng,
    },
  });
}

interface Props {
  sites: PanelSite[];
  site: PanelSite;
  state: DeviceState;
}

export function LocationControls({ sites, site, state }: Props) {
  const mode = getMode(state, site);
  return (
    <>
      <SegmentedControl
        label="Location"
        options={modeLabels}
        value={mode}
        onChange={nextMode => setLocation(nextMode, site)}
      />
      <label className="row">
        <span>Site</span>
        <select
          value={site.code}
          onChange={event =>
            setLocation(mode, sites[event.target.selectedIndex] ?? site)
          }
        >
          {sites.map(({ code, name }) => (
            <option key={code} value={code}>
              {code} · {name}
            </option>
          ))}
        </select>
      </label>
    </>
  );
}
