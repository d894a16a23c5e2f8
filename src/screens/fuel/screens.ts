import type { ScreenTable } from '../../types/routes';
import type { FuelRoutes } from '../../types/routes/fuel';
import { FuelAuditDetailScreen } from './FuelAuditDetailScreen';
import { FuelFillCreateScreen } from './FuelFillCreateScreen';
import { FuelFillDetailScreen } from './FuelFillDetailScreen';
import { FuelFillHistoryScreen } from './FuelFillHistoryScreen';
import { FuelLossesScreen } from './FuelLossesScreen';
import { ReadingCreateScreen } from './ReadingCreateScreen';
import { ReadingDetailScreen } from './ReadingDetailScreen';
import { RefuelSoonScreen } from './RefuelSoonScreen';
import { TechnicianDeliveriesScreen } from './TechnicianDeliveriesScreen';
import { ValidationQueueScreen } from './ValidationQueueScreen';

export const fuelScreens: ScreenTable<FuelRoutes> = {
  FuelAuditDetail: FuelAuditDetailScreen,
  FuelFillCreate: FuelFillCreateScreen,
  FuelFillDetail: FuelFillDetailScreen,
  FuelFillHistory: FuelFillHistoryScreen,
  FuelLosses: FuelLossesScreen,
  ReadingCreate: ReadingCreateScreen,
  ReadingDetail: ReadingDetailScreen,
  RefuelSoon: RefuelSoonScreen,
  TechnicianDeliveries: TechnicianDeliveriesScreen,
  ValidationQueue: ValidationQueueScreen,
};
