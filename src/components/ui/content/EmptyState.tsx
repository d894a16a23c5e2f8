import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type Tone } from '../../../theme';
import { Column } from '../base/Flex';
import type { IconComponent } from '../base/Icon';
import { Text } from '../base/Text';
import { Button } from '../controls/Button';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  message?: string;
  action?: { label: string; icon?: IconComponent; onPress(): void };
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  children,
}: EmptyStateProps) {
  return (
    <Column gap="lg" align="center" style={styles.container}>
      <IconTile icon={icon} tone={tone} size="large" />
      <Column gap="sm" style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingVertical: 40 },
  action: { paddingHorizontal: spacing.xl },
  text: { width: '100%', maxWidth: 300 },
});
