import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Column,
  IconButton,
  IconTile,
  Page,
  Row,
  Text,
  type IconComponent,
} from '../../../components/ui';
import { spacing } from '../../../theme';

interface AuthPageProps {
  icon: IconComponent;
  title: string;
  message: string;
  onBack?(): void;
  children: ReactNode;
}

export function AuthPage({
  icon,
  title,
  message,
  onBack,
  children,
}: AuthPageProps) {
  return (
    <Page
      centered={!onBack}
      header={
        onBack && (
          <Row>
            <IconButton
              icon={ChevronLeft}
              accessibilityLabel="Back"
              onPress={onBack}
            />
          </Row>
        )
      }
    >
      <Column align="center" style={styles.introduction}>
        <IconTile icon={icon} tone="brand" size="large" />
        <Column gap="xs">
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
          <Text color="secondary" align="center">
            {message}
          </Text>
        </Column>
      </Column>
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({
  introduction: { padding: spacing.lg },
});
