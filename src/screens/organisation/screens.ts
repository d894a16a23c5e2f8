import type { ScreenTable } from '../../types/routes';
import type { OrganisationRoutes } from '../../types/routes/organisation';

export const organisationScreens = {} as ScreenTable<OrganisationRoutes>;
