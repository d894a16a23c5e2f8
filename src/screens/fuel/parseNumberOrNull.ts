import { parseNumber } from '../../utils/parseNumber';

/** Null for text that is not yet a number; the form's schema reports why. */
export function parseNumberOrNull(text: string): number | null {
  const parsed = parseNumber(text);
  return parsed.status === 'valid' ? parsed.value : null;
}
