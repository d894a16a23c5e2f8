import { buildChecklistItem } from '../../../test/taskFactories';
import { buildEmptyRun, countProgress, createRunSchema } from './runForm';

const VOLTAGE = buildChecklistItem({
  id: 'battery.voltage',
  kind: 'number',
  required: false,
});

function buildInput(text: string) {
  return {
    ...buildEmptyRun([]),
    answers: [{ choice: null, text, comment: '', photoIds: [] }],
  };
}

test('a number with a decimal comma is submitted under its item id', () => {
  const output = createRunSchema([VOLTAGE], null).parse(buildInput('53,4'));

  expect(output).toEqual({
    answers: { 'battery.voltage': { value: 53.4, comment: '' } },
  });
});

test('an optional number that does not parse is refused, not dropped', () => {
  const { error } = createRunSchema([VOLTAGE], null).safeParse(
    buildInput('5x'),
  );

  expect(error?.issues).toMatchObject([
    { path: ['answers', 0], message: 'Enter a number' },
  ]);
});

test('an audit requires every asset and both readings', () => {
  const schema = createRunSchema([], {
    assetIds: ['rectifier'],
    hasTank: true,
  });

  const { error } = schema.safeParse(buildEmptyRun([]));

  expect(error?.issues.map(issue => issue.message)).toEqual([
    'Mark this asset verified, faulty or missing',
    'Enter the tank level',
    'Enter the generator hour meter',
  ]);
});

test('an audit of a site without a tank has no readings', () => {
  const output = createRunSchema([], { assetIds: [], hasTank: false }).parse(
    buildEmptyRun([]),
  );

  expect(output.audit).toEqual({
    assets: [],
    fuelLevelPct: null,
    hourMeter: null,
  });
});

test("an audit's progress includes its assets and readings", () => {
  const progress = countProgress(buildInput('0'), {
    assetIds: ['rectifier'],
    hasTank: true,
  });

  expect(progress).toEqual({ answeredCount: 1, totalCount: 4 });
});
