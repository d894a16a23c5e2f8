import {
  choiceField,
  createNameField,
  createNumberField,
  createOptionalNumberField,
} from './formFields';

const percent = createNumberField({
  requiredMessage: 'Required',
  min: 0,
  max: 100,
});

function listMessages(field, value) {
  return field.safeParse(value).error?.issues.map(issue => issue.message);
}

test.each([
  ['0', 0],
  ['12,5', 12.5],
  [' 12.5 ', 12.5],
  ['0,125', 0.125],
  ['1.250', 1.25],
])('%j is the number %d', (text, expected) => {
  expect(percent.parse(text)).toBe(expected);
});

test.each([
  ['', 'Required'],
  ['abc', 'Enter a number'],
  ['1e1', 'Enter a number'],
  ['-1', 'Enter 0 or more'],
  ['101', 'Enter 100 or less'],
  ['1,250', 'Leave out the thousands separator, as in 1250 or 1.25'],
  ['1.250,5', 'Leave out the thousands separator, as in 1250 or 1.25'],
])('%j is refused with %j', (text, expected) => {
  expect(listMessages(percent, text)).toEqual([expected]);
});

test('a blank optional number is null', () => {
  expect(createOptionalNumberField().parse(' ')).toBeNull();
});

test('a name over 200 characters is refused', () => {
  expect(listMessages(createNameField('Required'), 'x'.repeat(201))).toEqual([
    'Use at most 200 characters',
  ]);
});

test('a choice that was not made is refused', () => {
  expect(listMessages(choiceField('Choose a site'), null)).toEqual([
    'Choose a site',
  ]);
});
