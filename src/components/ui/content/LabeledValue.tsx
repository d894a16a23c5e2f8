import type { ReactNode } from 'react';
import type { Foreground } from '../../../theme';
import { Column } from '../base/Flex';
import { Text } from '../base/Text';

interface LabeledValueProps {
  label: string;
  value?: string | number;
  color?: Foreground;
  /** A value that is not text, such as a pill. */
  children?: ReactNode;
}

export function LabeledValue({
  label,
  value,
  color,
  children,
}: LabeledValueProps) {
  return (
    <Column gap="xxs">
      <Text variant="caption">{label}</Text>
      {value !== undefined && <Text color={color}>{value}</Text>}
      {children ? <Column align="flex-start">{children}</Column> : null}
    </Column>
  );
}
