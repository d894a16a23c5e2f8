import { compareAssets } from '../../rules/assets';
import { createSortedSelector } from '../replica/selectors';

/** By type, then by serial. */
export const selectAssets = createSortedSelector('asset', compareAssets);
