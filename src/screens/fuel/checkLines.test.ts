import { buildSite } from '../../../test/factories';
import { buildFill } from '../../../test/fuelFactories';
import type { FillCheck } from '../../types/fuel';
import { listCheckLines } from './checkLines';

function describeChecks(
  ...checks: (Partial<FillCheck> & Pick<FillCheck, 'code'>)[]
) {
  return listCheckLines(
    buildFill(buildSite(), {
      checks: checks.map(check => ({
        outcome: 'passed',
        observed: null,
        expected: null,
        tolerance: null,
        skipReason: null,
        operands: {},
        ...check,
      })),
    }),
  );
}

test('the level check shows the litres as points of the tank', () => {
  const [line] = describeChecks({
    code: 'level_mismatch',
    observed: 30,
    expected: 30,
    tolerance: 10,
  });

  expect(line).toMatchObject({
    summary: 'Levels 20% → 50% match 300\u00a0L',
    arithmetic:
      'Rise 30\u00a0points; 300\u00a0L ÷ 1,000\u00a0L = 30\u00a0points, ±10 allowed',
  });
});

test('the opening level check shows the expected burn', () => {
  const [line] = describeChecks({
    code: 'opening_level_mismatch',
    outcome: 'failed',
    observed: 200,
    expected: 650,
    tolerance: 93,
    operands: { previousLevelLitres: 900, runHours: 100, burnRateLph: 2.5 },
  });

  expect(line).toMatchObject({
    summary: 'Level before 200\u00a0L, expected 557\u00a0L or more',
    arithmetic:
      '900\u00a0L after the previous fill − 100\u00a0h × 2.5\u00a0L/h = 650\u00a0L, less 93\u00a0L allowed',
  });
});

test('a skipped check names its missing input', () => {
  const [line] = describeChecks({
    code: 'opening_level_mismatch',
    outcome: 'skipped',
    skipReason: 'no_burn_rate',
  });

  expect(line?.arithmetic).toBe('Not checked: the site has no burn rate');
});

test('failed checks come first', () => {
  const lines = describeChecks(
    { code: 'receipt_missing' },
    { code: 'location_mocked', outcome: 'failed' },
  );

  expect(lines.map(line => line.summary)).toEqual([
    'The phone reported a simulated position.',
    'Receipt received',
  ]);
});
