import { buildSite } from '../../../test/factories';
import { buildAudit, buildLedger } from '../../../test/fuelFactories';
import type { Ledger } from '../../types/fuel';
import { buildLedgerLines, describeAuditOutcome } from './ledgerLines';

const site = buildSite();

function listLines(ledger: Ledger) {
  return buildLedgerLines(buildAudit(site), ledger, () => 'Musa Bello').map(
    line => [line.kind, line.label, line.litres],
  );
}

function buildBalancedLedger(unexplainedLitres: number): Ledger {
  const result = buildLedger().result!;
  return buildLedger({
    result: { ...result, unexplainedLitres, isFinding: false },
  });
}

test('the ledger leads from the opening stock to the unexplained litres', () => {
  expect(listLines(buildLedger())).toEqual([
    ['opening', 'In the tank at the last audit', 600],
    ['add', 'Fill', 1500],
    ['total', 'Fuel available', 2100],
    ['subtract', 'Expected generator use', 1500],
    ['total', 'Expected in the tank', 600],
    ['subtract', 'Found in the tank', 300],
    ['total', 'Unexplained', 300],
  ]);
});

test('an undecided fill is listed and not counted', () => {
  const fills = buildLedger().fills.map(fill => ({
    ...fill,
    isApproved: false,
  }));

  expect(
    listLines(buildLedger({ fills, filledLitres: 0 })).slice(1, 3),
  ).toEqual([
    ['excluded', 'Fill, not counted until approved', 1500],
    ['total', 'Fuel available', 600],
  ]);
});

test('without a burn rate the ledger ends with the litres that left the tank', () => {
  const ledger = buildLedger({ result: null, missingInput: 'no_burn_rate' });

  expect(listLines(ledger).at(-1)).toEqual(['total', 'Left the tank', 1800]);
});

test.each([
  ['Baseline recorded', null],
  ['Not reconciled', buildLedger({ result: null, missingInput: 'no_tank' })],
  ['300\u00a0L unexplained', buildLedger()],
  ['Fuel is accounted for', buildBalancedLedger(60)],
  ['400\u00a0L more than expected', buildBalancedLedger(-400)],
])('audit outcome: %s', (expected, ledger) => {
  expect(describeAuditOutcome(buildAudit(site, { ledger })).title).toBe(
    expected,
  );
});
