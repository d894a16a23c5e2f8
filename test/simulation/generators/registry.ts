import type { MutationInput, MutationType } from '../../../src/types/mutations';
import {
  POSITION,
  toTarget,
  type GeneratorContext,
  type Generators,
  type PlannedPhoto,
} from './context';
import { fuelGenerators } from './fuel';
import { siteGenerators } from './sites';
import { taskGenerators } from './tasks';
import { ticketGenerators } from './tickets';

const MAX_ATTEMPT_COUNT = 20;

export const GENERATORS: Generators = {
  ...fuelGenerators,
  ...siteGenerators,
  ...taskGenerators,
  ...ticketGenerators,
  'user.update': context => ({
    id: context.user.id,
    name: context.createText(),
  }),
  'notification.read': context =>
    toTarget(context.pickRecord('notification', item => item.readAt === null)),
};

/** The types that need a location. They are chosen more often, to build chains of them offline. */
export const FIELD_TYPES: readonly MutationType[] = [
  'ticket.start',
  'ticket.comment',
  'ticket.resolve',
  'scheduledTask.start',
  'scheduledTask.submit',
  'fuelFill.create',
  'powerReading.create',
];

/** These are seldom possible, because they need earlier steps, so they are preferred when they are. */
const FOLLOW_UP_TYPES: readonly MutationType[] = [
  'ticket.resolve',
  'ticket.close',
  'ticket.delete',
  'scheduledTask.submit',
];

export const WEIGHTED_TYPES = [
  ...(Object.keys(GENERATORS) as MutationType[]),
  ...FIELD_TYPES,
  ...FOLLOW_UP_TYPES.flatMap(type => [type, type, type]),
];

export interface PlannedAction {
  /** The id of the action's draft, which becomes the id of its mutation. */
  id: string;
  input: MutationInput;
  photos: PlannedPhoto[];
}

/** Returns undefined if none of the attempted `types` is possible for the user. */
export function generateAction(
  context: GeneratorContext,
  types: readonly MutationType[],
): PlannedAction | undefined {
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    const type = context.random.pickItem(types) as MutationType;
    const payload = GENERATORS[type](context);
    if (payload !== undefined) {
      const location = FIELD_TYPES.includes(type) ? POSITION : undefined;
      const input = { type, payload, location } as MutationInput;
      return { id: context.random.createId(), input, photos: context.photos };
    }
  }
  return undefined;
}
