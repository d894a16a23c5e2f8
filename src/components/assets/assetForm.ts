import { z } from 'zod';
import {
  choiceField,
  createNameField,
  createOptionalNameField,
} from '../../rules/formFields';

export const assetSchema = z.object({
  siteId: choiceField('Choose a site'),
  category: z.enum(['active', 'passive']),
  type: createNameField('Say what it is, or pick a suggestion'),
  make: createOptionalNameField(),
  serial: createOptionalNameField(),
  installedOn: z.string().nullable(),
  status: z.enum(['in_service', 'faulty', 'removed']),
});

export type AssetInput = z.input<typeof assetSchema>;

export const NEW_ASSET_INPUT: AssetInput = {
  siteId: null,
  category: 'active',
  type: '',
  make: '',
  serial: '',
  installedOn: null,
  status: 'in_service',
};
