import type { ScreenTable } from '../../types/routes';
import type { FuelRoutes } from '../../types/routes/fuel';

export const fuelScreens = {} as ScreenTable<FuelRoutes>;
