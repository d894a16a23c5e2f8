import { restrictScreen } from '../../components/restrictScreen';
import type { ScreenTable } from '../../types/routes';
import type { OrganisationRoutes } from '../../types/routes/organisation';
import { ApiKeyListScreen } from './ApiKeyListScreen';
import { ErpExportScreen } from './ErpExportScreen';
import { MemberDetailScreen } from './MemberDetailScreen';
import { MemberInviteScreen } from './MemberInviteScreen';
import { RegionListScreen } from './RegionListScreen';
import { TeamListScreen } from './TeamListScreen';

export const organisationScreens: ScreenTable<OrganisationRoutes> = {
  TeamList: restrictScreen(TeamListScreen, 'supervisors'),
  MemberInvite: restrictScreen(MemberInviteScreen, 'supervisors'),
  MemberDetail: restrictScreen(MemberDetailScreen, 'supervisors'),
  RegionList: restrictScreen(RegionListScreen, 'administrators'),
  ApiKeyList: restrictScreen(ApiKeyListScreen, 'administrators'),
  ErpExport: restrictScreen(ErpExportScreen, 'administrators'),
};
