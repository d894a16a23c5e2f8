import { z } from 'zod';
import { formatNumber } from '../utils/formatText';
import { parseNumber } from '../utils/parseNumber';
import {
  MAX_ATTACHED_PHOTO_COUNT,
  MAX_CODE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_TEXT_LENGTH,
} from './limits';

interface NumberRules {
  min?: number;
  max?: number;
  isInteger?: boolean;
}

const NUMBER_FORMAT_MESSAGES = {
  invalid: 'Enter a number',
  ambiguous: 'Leave out the thousands separator, as in 1250 or 1.25',
};

function createStringField(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${formatNumber(maxLength)} characters`);
}

export function createOptionalNameField(): z.ZodString {
  return createStringField(MAX_NAME_LENGTH);
}

export function createNameField(requiredMessage: string): z.ZodString {
  return createOptionalNameField().min(1, requiredMessage);
}

export function createCodeField(requiredMessage: string): z.ZodString {
  return createStringField(MAX_CODE_LENGTH).min(1, requiredMessage);
}

export function createOptionalTextField(): z.ZodString {
  return createStringField(MAX_TEXT_LENGTH);
}

export function createRequiredTextField(requiredMessage: string): z.ZodString {
  return createOptionalTextField().min(1, requiredMessage);
}

export function createPhotoIdsField(): z.ZodArray<z.ZodString> {
  return z
    .array(z.string())
    .max(
      MAX_ATTACHED_PHOTO_COUNT,
      `Attach at most ${MAX_ATTACHED_PHOTO_COUNT} photos`,
    );
}

/** A picker's value: null until the user chooses. */
export function choiceField<T extends string = string>(
  requiredMessage: string,
): z.ZodType<T, T | null> {
  return z.custom<T | null>().pipe(
    z.custom<T>(value => typeof value === 'string', {
      message: requiredMessage,
    }),
  );
}

function getRangeMessage(value: number, rules: NumberRules): string | null {
  const { min = -Infinity, max = Infinity, isInteger = false } = rules;
  if (isInteger && !Number.isInteger(value)) {
    return 'Enter a whole number';
  }
  if (value < min) {
    return `Enter ${formatNumber(min, 6)} or more`;
  }
  return value > max ? `Enter ${formatNumber(max, 6)} or less` : null;
}

/** Parses typed text into a number; blank text gives null. */
export function createOptionalNumberField(
  rules: NumberRules = {},
): z.ZodType<number | null, string> {
  return z.string().transform((text, context) => {
    const parsed = parseNumber(text);
    if (parsed.status === 'empty') {
      return null;
    }
    if (parsed.status !== 'valid') {
      context.addIssue(NUMBER_FORMAT_MESSAGES[parsed.status]);
      return z.NEVER;
    }
    const message = getRangeMessage(parsed.value, rules);
    if (message !== null) {
      context.addIssue(message);
    }
    return parsed.value;
  });
}

export function createNumberField(
  rules: NumberRules & { requiredMessage: string },
): z.ZodType<number, string> {
  return createOptionalNumberField(rules).pipe(z.number(rules.requiredMessage));
}
