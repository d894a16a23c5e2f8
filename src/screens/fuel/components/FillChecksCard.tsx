import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';
import { Card, Column, Icon, Row, Text } from '../../../components/ui';
import type { FuelFill } from '../../../types/fuel';
import { listCheckLines } from '../checkLines';

const OUTCOME_STYLES = {
  failed: { label: 'Failed', icon: CircleX, color: 'critical' },
  passed: { label: 'Passed', icon: CircleCheck, color: 'success' },
  skipped: { label: 'Skipped', icon: CircleMinus, color: 'secondary' },
} as const;

export function FillChecksCard({ fill }: { fill: FuelFill }) {
  return (
    <Card>
      <Text variant="cardTitle" role="heading">
        Checks
      </Text>
      {listCheckLines(fill).map(({ code, outcome, summary, arithmetic }) => {
        const { label, icon, color } = OUTCOME_STYLES[outcome];
        return (
          <Row
            key={code}
            align="flex-start"
            accessible
            aria-label={`${label}: ${summary}. ${arithmetic ?? ''}`}
          >
            <Icon icon={icon} color={color} />
            <Column gap="none" fill>
              <Text color={outcome === 'passed' ? 'default' : color}>
                {summary}
              </Text>
              {arithmetic && <Text variant="caption">{arithmetic}</Text>}
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}
