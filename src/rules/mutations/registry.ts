import type { MutationType } from '../../types/mutations';
import { accountMutations } from './accounts';
import { alarmMutations } from './alarms';
import { assetMutations } from './assets';
import type { MutationDefinition, MutationDefinitions } from './definition';
import { fuelMutations } from './fuel';
import { siteMutations } from './sites';
import { taskMutations } from './tasks';
import { ticketMutations } from './tickets';

const definitions: MutationDefinitions = {
  ...accountMutations,
  ...alarmMutations,
  ...assetMutations,
  ...fuelMutations,
  ...siteMutations,
  ...taskMutations,
  ...ticketMutations,
};

export function getMutationDefinition(
  type: MutationType,
): MutationDefinition<MutationType> {
  return definitions[type] as MutationDefinition<MutationType>;
}
