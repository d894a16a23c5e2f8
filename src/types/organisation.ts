import type { components } from '../api/schema';

type Schemas = components['schemas'];

export type ApiKey = Schemas['ApiKeySummary'];
export type CreatedApiKey = Schemas['CreatedApiKey'];
export type ErpExport = Schemas['ErpExportSummary'];
export type ErpSettings = Schemas['ErpSettings'];
export type InvitationRequest = Schemas['InvitationRequest'];
export type IssuedCode = Schemas['IssuedCodeResponse'];
export type MemberUpdateRequest = Schemas['MemberUpdateRequest'];
