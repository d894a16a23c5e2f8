import type { FuelAudit, Ledger } from '../../types/fuel';
import { formatLitres } from '../../utils/formatText';
import { formatDate } from '../../utils/formatTime';
import { formatBurnRate, formatHours, formatLevel } from './formatFigures';

export interface LedgerLine {
  /** A total is the sum of the lines above it, from the previous total on. */
  kind: 'opening' | 'add' | 'subtract' | 'excluded' | 'total';
  label: string;
  detail?: string;
  litres: number;
}

export interface AuditOutcome {
  tone: 'critical' | 'major' | 'success' | 'info';
  title: string;
  message: string;
}

const MISSING_INPUT_MESSAGES = {
  no_tank:
    'The site has no tank capacity, so levels cannot be turned into litres.',
  no_burn_rate:
    'The site has no generator burn rate, so the expected use is unknown. A supervisor can set it in the site editor.',
  hour_meter_unusable:
    'The hour meter does not follow from the previous audit, so the expected use is unknown.',
};

export function describeAuditLevel(audit: FuelAudit): string {
  return `${formatLevel(audit.fuelLevelPct)} of ${formatLitres(audit.tankCapacityL)}`;
}

export function buildLedgerLines(
  audit: FuelAudit,
  ledger: Ledger,
  getUserName: (userId: string) => string,
): LedgerLine[] {
  const stockLines: LedgerLine[] = [
    {
      kind: 'opening',
      label: 'In the tank at the last audit',
      detail: formatDate(ledger.openingAt),
      litres: ledger.openingLitres,
    },
    ...ledger.fills.map((fill): LedgerLine => ({
      kind: fill.isApproved ? 'add' : 'excluded',
      label: fill.isApproved ? 'Fill' : 'Fill, not counted until approved',
      detail: `${formatDate(fill.at)} · ${getUserName(fill.userId)}`,
      litres: fill.litres,
    })),
    {
      kind: 'total',
      label: 'Fuel available',
      litres: ledger.openingLitres + ledger.filledLitres,
    },
  ];
  const closingLine: LedgerLine = {
    kind: 'subtract',
    label: 'Found in the tank',
    detail: `${formatDate(audit.at)} · ${describeAuditLevel(audit)}`,
    litres: ledger.closingLitres,
  };
  const meterRange = `Hour meter ${formatHours(ledger.openingHourMeter)} → ${formatHours(audit.hourMeter)}`;
  const { result } = ledger;
  if (result === null) {
    return [
      ...stockLines,
      closingLine,
      {
        kind: 'total',
        label: 'Left the tank',
        detail: meterRange,
        litres: ledger.consumedLitres,
      },
    ];
  }
  return [
    ...stockLines,
    {
      kind: 'subtract',
      label: 'Expected generator use',
      detail: `${meterRange}\n${formatHours(ledger.runHours)} × ${formatBurnRate(result.burnRateLph)}`,
      litres: result.expectedBurnLitres,
    },
    {
      kind: 'total',
      label: 'Expected in the tank',
      litres: result.expectedClosingLitres,
    },
    closingLine,
    { kind: 'total', label: 'Unexplained', litres: result.unexplainedLitres },
  ];
}

export function describeAuditOutcome({ ledger }: FuelAudit): AuditOutcome {
  if (ledger === null) {
    return {
      tone: 'info',
      title: 'Baseline recorded',
      message:
        'This is the first audit of the site. The next one is reconciled against these figures.',
    };
  }
  const { result, missingInput } = ledger;
  if (result === null) {
    return {
      tone: 'major',
      title: 'Not reconciled',
      message: MISSING_INPUT_MESSAGES[missingInput ?? 'no_burn_rate'],
    };
  }
  const allowance = `the ${formatLitres(result.toleranceLitres, 1)} allowed for gauge, delivery and burn rate error`;
  if (result.isFinding) {
    return {
      tone: 'critical',
      title: `${formatLitres(result.unexplainedLitres, 1)} unexplained`,
      message: `That is more than ${allowance}.`,
    };
  }
  if (-result.unexplainedLitres > result.toleranceLitres) {
    return {
      tone: 'major',
      title: `${formatLitres(-result.unexplainedLitres, 1)} more than expected`,
      message:
        'No fuel is missing. A fill may be unrecorded or unapproved, or the burn rate may be set too high.',
    };
  }
  return {
    tone: 'success',
    title: 'Fuel is accounted for',
    message: `The difference is within ${allowance}.`,
  };
}
