export type OrganisationRoutes = {
  TeamList: undefined;
  MemberInvite: undefined;
  MemberDetail: { userId: string };
  RegionList: undefined;
  ApiKeyList: undefined;
  ErpExport: undefined;
};
