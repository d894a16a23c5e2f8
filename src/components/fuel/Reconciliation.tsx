import Hourglass from 'lucide-react-native/icons/hourglass';
import Scale from 'lucide-react-native/icons/scale';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectTable } from '../../redux/replica/selectors';
import type { FuelAudit } from '../../types/fuel';
import { formatLitres, UNKNOWN_USER_NAME } from '../../utils/formatText';
import {
  Card,
  Column,
  Divider,
  Grid,
  LabeledValue,
  Notice,
  Row,
  Text,
} from '../ui';
import { formatHours } from './formatFigures';
import {
  buildLedgerLines,
  describeAuditLevel,
  describeAuditOutcome,
  type LedgerLine,
} from './ledgerLines';

const OPERATORS: Record<LedgerLine['kind'], string> = {
  opening: '',
  add: '+ ',
  subtract: '− ',
  excluded: '',
  total: '= ',
};

function LedgerRow({ line }: { line: LedgerLine }) {
  const variant = line.kind === 'total' ? 'rowTitle' : 'value';
  const isExcluded = line.kind === 'excluded';
  const color = isExcluded ? 'secondary' : 'default';
  return (
    <>
      {line.kind === 'total' && <Divider />}
      <Row accessible align="flex-start" gap="md">
        <Column gap="none" fill>
          <Text variant={variant} color={color}>
            {line.label}
          </Text>
          {line.detail && <Text variant="caption">{line.detail}</Text>}
        </Column>
        <Text
          variant={variant}
          color={color}
          style={[styles.amount, isExcluded && styles.excludedAmount]}
        >
          {OPERATORS[line.kind]}
          {formatLitres(line.litres, 1)}
        </Text>
      </Row>
    </>
  );
}

/** One audit's fuel balance against the previous audit. */
export function Reconciliation({ audit }: { audit: FuelAudit }) {
  const users = useAppSelector(state => selectTable(state, 'user'));
  const getUserName = (userId: string) =>
    users.get(userId)?.name ?? UNKNOWN_USER_NAME;
  const { ledger } = audit;
  const hasLitres = ledger !== null && ledger.missingInput !== 'no_tank';

  return (
    <Card>
      <Text variant="cardTitle" role="heading">
        Fuel reconciliation
      </Text>
      <Notice icon={Scale} {...describeAuditOutcome(audit)} />
      {ledger?.isProvisional && (
        <Notice
          tone="minor"
          icon={Hourglass}
          title="Provisional"
          message="A fill in this period is still undecided. The result is updated once it is approved or rejected."
        />
      )}
      {hasLitres ? (
        <Column gap="sm">
          {buildLedgerLines(audit, ledger, getUserName).map((line, index) => (
            <LedgerRow key={index} line={line} />
          ))}
        </Column>
      ) : (
        <Grid>
          <LabeledValue label="Tank level" value={describeAuditLevel(audit)} />
          <LabeledValue
            label="Hour meter"
            value={formatHours(audit.hourMeter)}
          />
        </Grid>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  amount: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  excludedAmount: { textDecorationLine: 'line-through' },
});
