export type ParsedNumber =
  | { status: 'valid'; value: number }
  | { status: 'empty' | 'invalid' | 'ambiguous' };

const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
/** "1,250" is 1250 to some users and 1.25 to others. */
const THOUSANDS_COMMA_PATTERN = /^[+-]?[1-9]\d{0,2},\d{3}$/;
const GROUPED_PATTERN = /^[+-]?\d+([., ]\d+)+$/;

/** Accepts a decimal point or a decimal comma, and no thousands separator. */
export function parseNumber(text: string): ParsedNumber {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return { status: 'empty' };
  }
  if (THOUSANDS_COMMA_PATTERN.test(trimmedText)) {
    return { status: 'ambiguous' };
  }
  if (!DECIMAL_PATTERN.test(trimmedText)) {
    return {
      status: GROUPED_PATTERN.test(trimmedText) ? 'ambiguous' : 'invalid',
    };
  }
  const value = Number(trimmedText.replace(',', '.'));
  return Number.isFinite(value)
    ? { status: 'valid', value }
    : { status: 'invalid' };
}

/** Null for text that is not yet a number; the form's schema reports why. */
export function parseNumberOrNull(text: string): number | null {
  const parsed = parseNumber(text);
  return parsed.status === 'valid' ? parsed.value : null;
}
