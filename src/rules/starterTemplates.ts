import type { components } from '../api/schema';

type Schemas = components['schemas'];
type ChecklistItem = Schemas['ChecklistItem'];

export interface StarterTemplate {
  name: string;
  description: string;
  taskType: Schemas['ScheduledTaskRecord']['type'];
  items: ChecklistItem[];
}

const ITEM_DEFAULTS = { required: true, min: null, max: null, unit: '' };

/** `label` is worded so that "No" is the fault. */
function buildYesNoItem(id: string, label: string): ChecklistItem {
  return { ...ITEM_DEFAULTS, id, label, kind: 'bool' };
}

function buildNumberItem(
  id: string,
  label: string,
  min: number,
  max: number,
  unit: string,
): ChecklistItem {
  return { ...ITEM_DEFAULTS, id, label, kind: 'number', min, max, unit };
}

function buildPhotoItem(id: string, label: string): ChecklistItem {
  return { ...ITEM_DEFAULTS, id, label, kind: 'photo' };
}

const NOTES_ITEM: ChecklistItem = {
  ...ITEM_DEFAULTS,
  id: 'notes',
  label: 'Notes',
  kind: 'text',
  required: false,
};

/** The ranges suit a 230 V, 50 Hz diesel generator and a 48 V DC power system. */
export const STARTER_TEMPLATES: readonly StarterTemplate[] = [
  {
    name: 'Generator service',
    description: 'Fluids, filters and belts, then a test run on load.',
    taskType: 'pm',
    items: [
      buildYesNoItem(
        'leaks',
        'Is the generator free of fuel, oil and coolant leaks?',
      ),
      buildYesNoItem('coolant', 'Is the coolant at the full mark?'),
      buildYesNoItem('oil-level', 'Is the oil level within the marks?'),
      buildYesNoItem('filters', 'Are the air and fuel filters clean?'),
      buildYesNoItem('fan-belt', 'Is the fan belt tight and free of cracks?'),
      buildNumberItem(
        'starter-voltage',
        'Starter battery voltage at rest',
        12.4,
        13.8,
        'V',
      ),
      buildYesNoItem(
        'auto-start',
        'Does it start and take the load when the mains is cut?',
      ),
      buildNumberItem(
        'output-voltage',
        'Output voltage on load',
        220,
        240,
        'V',
      ),
      buildNumberItem('frequency', 'Frequency on load', 49, 52, 'Hz'),
      buildNumberItem('oil-pressure', 'Oil pressure when warm', 2, 5, 'bar'),
      buildPhotoItem('panel-photo', 'Photo of the control panel'),
      NOTES_ITEM,
    ],
  },
  {
    name: 'Battery bank and rectifier',
    description: 'Float voltage, terminals, modules and a discharge test.',
    taskType: 'pm',
    items: [
      buildYesNoItem(
        'modules',
        'Are all rectifier modules running without alarms?',
      ),
      buildYesNoItem('fans', 'Are the fans turning and the air filters clean?'),
      buildNumberItem(
        'float-voltage',
        'Battery bank float voltage',
        53,
        54.8,
        'V',
      ),
      buildNumberItem('load-current', 'DC load current', 10, 120, 'A'),
      buildYesNoItem('cases', 'Are the batteries free of swelling and leaks?'),
      buildYesNoItem(
        'terminals',
        'Are the terminals tight and free of corrosion?',
      ),
      buildNumberItem('temperature', 'Battery temperature', 15, 35, '°C'),
      buildNumberItem(
        'discharge-voltage',
        'Bank voltage after 15 minutes on battery',
        47,
        52,
        'V',
      ),
      buildPhotoItem('battery-photo', 'Photo of the battery bank'),
      NOTES_ITEM,
    ],
  },
  {
    name: 'Tower and earthing inspection',
    description: 'Steelwork, climbing safety, warning lights and earthing.',
    taskType: 'pm',
    items: [
      buildYesNoItem(
        'foundation',
        'Are the foundations free of cracks and erosion?',
      ),
      buildYesNoItem('bolts', 'Are all bolts in place and tight?'),
      buildYesNoItem(
        'steelwork',
        'Is the steelwork straight and free of rust?',
      ),
      buildYesNoItem(
        'ladder',
        'Are the ladder and the fall-arrest system safe to use?',
      ),
      buildYesNoItem(
        'feeders',
        'Are the antennas and feeder cables firmly clamped?',
      ),
      buildYesNoItem('aviation-light', 'Does the aviation warning light work?'),
      buildYesNoItem(
        'lightning-rod',
        'Is the lightning conductor unbroken from rod to earth?',
      ),
      buildNumberItem('earth-resistance', 'Earth resistance', 0, 5, 'Ω'),
      buildPhotoItem('tower-photo', 'Photo of the whole tower'),
      NOTES_ITEM,
    ],
  },
  {
    name: 'Site audit',
    description: 'Security and safety, with the asset and fuel count.',
    taskType: 'audit',
    items: [
      buildYesNoItem('fence', 'Are the fence, gate and locks intact?'),
      buildYesNoItem(
        'tank-seal',
        'Is the fuel tank locked, with its seal unbroken?',
      ),
      buildYesNoItem(
        'extinguisher',
        'Is the fire extinguisher charged and in date?',
      ),
      buildYesNoItem('signs', 'Are the site ID and safety signs in place?'),
      buildYesNoItem(
        'compound',
        'Is the compound clear of weeds, waste and spills?',
      ),
      buildYesNoItem('logbook', 'Is the site logbook up to date?'),
      buildPhotoItem('compound-photo', 'Photo of the compound from the gate'),
      NOTES_ITEM,
    ],
  },
];
