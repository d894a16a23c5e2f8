import type { ReactNode } from 'react';
import type { Tone } from '../../../theme';
import { Column, Row } from '../base/Flex';
import type { IconComponent } from '../base/Icon';
import { Text } from '../base/Text';
import { IconTile } from './IconTile';

interface TimelineItemProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  detail?: string;
  children?: ReactNode;
}

export function TimelineItem({
  icon,
  tone,
  title,
  detail,
  children,
}: TimelineItemProps) {
  return (
    <Row gap="md" align="flex-start">
      <IconTile icon={icon} tone={tone} size="small" />
      <Column gap="sm" fill>
        <Column gap="xxs">
          <Text>{title}</Text>
          {detail ? <Text variant="caption">{detail}</Text> : null}
        </Column>
        {children}
      </Column>
    </Row>
  );
}
