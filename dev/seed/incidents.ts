/** The faults of the last month: each becomes a ticket, by way of an alarm if it has `alarmCode`. */
import type { components } from '../../src/api/schema';
import type { Scene } from './photos';
import type { AssetType } from './seedAssets';

type Ticket = components['schemas']['TicketRecord'];

export interface Fault {
  title: string;
  severity: Ticket['severity'];
  alarmCode?: string;
  /** Only for a fault without `alarmCode`, which the technician reports. */
  description?: string;
  assetType?: AssetType;
  diagnosis: string;
  resolution: string;
  scene: Scene;
}

const FAULTS = {
  startFailure: {
    title: 'Generator failed to start',
    severity: 'critical',
    alarmCode: 'DG_START_FAIL',
    assetType: 'Generator',
    diagnosis: 'Starter battery at 9.8 V. Replacing it.',
    resolution: 'Fitted a new starter battery. Three test starts, all good.',
    scene: 'generator',
  },
  batteryDischarge: {
    title: 'Mains failure, battery discharging',
    severity: 'critical',
    alarmCode: 'BATTERY_DISCHARGE',
    assetType: 'Battery bank',
    diagnosis:
      'The changeover contactor is stuck, so the generator is not taking the load.',
    resolution: 'Replaced the contactor coil. The bank is charging again.',
    scene: 'battery',
  },
  rectifierFault: {
    title: 'Rectifier module 2 faulty',
    severity: 'major',
    alarmCode: 'RECTIFIER_FAULT',
    assetType: 'Rectifier',
    diagnosis:
      'The module’s fan has seized. The other three are carrying the load.',
    resolution: 'Swapped in a spare module. Load is shared evenly at 53.5 V.',
    scene: 'rectifier',
  },
  highTemperature: {
    title: 'Shelter temperature above 38 °C',
    severity: 'major',
    alarmCode: 'HIGH_TEMPERATURE',
    assetType: 'Air conditioner',
    diagnosis: 'The condenser is choked with harmattan dust.',
    resolution:
      'Washed the condenser and filters. The shelter is down to 26 °C.',
    scene: 'tower',
  },
  lowOilPressure: {
    title: 'Generator oil pressure low',
    severity: 'major',
    alarmCode: 'DG_LOW_OIL',
    assetType: 'Generator',
    diagnosis:
      'Oil is weeping from the filter seal. Waiting for a filter from the store.',
    resolution: 'Changed the filter and topped up 2 L. Pressure is 3.6 bar.',
    scene: 'generator',
  },
  weakBattery: {
    title: 'Battery string voltage uneven',
    severity: 'major',
    alarmCode: 'BATTERY_IMBALANCE',
    assetType: 'Battery bank',
    diagnosis: 'Block 3 of string B reads 10.9 V and is swollen.',
    resolution: 'Replaced the block and tightened every terminal.',
    scene: 'battery',
  },
  aviationLight: {
    title: 'Aviation light not working',
    severity: 'major',
    alarmCode: 'AVIATION_LIGHT',
    assetType: 'Tower',
    diagnosis: 'No supply at the lamp. The rigger is on the way.',
    resolution: 'Remade a wet cable joint at 30 m. The light is on.',
    scene: 'tower',
  },
  doorSensor: {
    title: 'Shelter door sensor loose',
    severity: 'minor',
    description:
      'The magnet hangs by one screw and reports an open door in the wind.',
    diagnosis: 'The screw holes in the frame are stripped.',
    resolution: 'Riveted the sensor to the frame and tested it five times.',
    scene: 'tower',
  },
  cutFence: {
    title: 'Fence cut behind the generator',
    severity: 'major',
    description: 'A gap of about one metre. Nothing appears to be missing.',
    diagnosis: 'Closed the gap with wire for tonight. The welder comes next.',
    resolution: 'Welded in a new panel and added razor wire.',
    scene: 'fence',
  },
  blockedDrain: {
    title: 'Compound drain blocked',
    severity: 'minor',
    description: 'Water stands around the generator plinth after rain.',
    diagnosis: 'The outlet is full of sand and plastic.',
    resolution: 'Cleared the drain and fitted a grating.',
    scene: 'fence',
  },
} satisfies Record<string, Fault>;

export interface Incident extends Fault {
  siteCode: string;
  hoursAgo: number;
  status: Ticket['status'];
}

type IncidentRow = [
  hoursAgo: number,
  siteCode: string,
  fault: Fault,
  status: Ticket['status'],
];

/** Oldest first, so that ticket numbers rise with time. */
const INCIDENT_ROWS: IncidentRow[] = [
  [610, 'TWR-0406', FAULTS.cutFence, 'closed'],
  [515, 'TWR-0142', FAULTS.highTemperature, 'closed'],
  [440, 'TWR-0342', FAULTS.startFailure, 'closed'],
  [370, 'TWR-0104', FAULTS.weakBattery, 'closed'],
  [300, 'TWR-0163', FAULTS.batteryDischarge, 'closed'],
  [250, 'TWR-0318', FAULTS.aviationLight, 'cancelled'],
  [205, 'TWR-0192', FAULTS.rectifierFault, 'closed'],
  [155, 'TWR-0151', FAULTS.lowOilPressure, 'closed'],
  [60, 'TWR-0433', FAULTS.blockedDrain, 'assigned'],
  [52, 'TWR-0171', FAULTS.doorSensor, 'resolved'],
  [38, 'TWR-0177', FAULTS.doorSensor, 'assigned'],
  [33, 'TWR-0145', FAULTS.aviationLight, 'resolved'],
  [29, 'TWR-0119', FAULTS.lowOilPressure, 'in_progress'],
  [21, 'TWR-0119', FAULTS.weakBattery, 'assigned'],
  [20, 'TWR-0203', FAULTS.highTemperature, 'in_progress'],
  [17, 'TWR-0160', FAULTS.rectifierFault, 'assigned'],
  [16, 'TWR-0373', FAULTS.cutFence, 'in_progress'],
  [15, 'TWR-0203', FAULTS.aviationLight, 'assigned'],
  [14, 'TWR-0168', FAULTS.weakBattery, 'in_progress'],
  [12, 'TWR-0119', FAULTS.highTemperature, 'assigned'],
  [11, 'TWR-0411', FAULTS.lowOilPressure, 'in_progress'],
  [9, 'TWR-0203', FAULTS.rectifierFault, 'open'],
  [8.5, 'TWR-0087', FAULTS.startFailure, 'in_progress'],
  [8.3, 'TWR-0087', FAULTS.batteryDischarge, 'open'],
  [6, 'TWR-0309', FAULTS.highTemperature, 'assigned'],
  [5, 'TWR-0326', FAULTS.startFailure, 'resolved'],
  [4, 'TWR-0119', FAULTS.aviationLight, 'open'],
  [3, 'TWR-0212', FAULTS.blockedDrain, 'open'],
  [1.5, 'TWR-0142', FAULTS.startFailure, 'assigned'],
  [0.4, 'TWR-0203', FAULTS.batteryDischarge, 'open'],
];

export const INCIDENTS: Incident[] = INCIDENT_ROWS.map(
  ([hoursAgo, siteCode, fault, status]) => ({
    ...fault,
    hoursAgo,
    siteCode,
    status,
  }),
);
