import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Column, Row } from '../base/Flex';
import { Text } from '../base/Text';
import { IconButton } from '../controls/IconButton';
import { Page, type PageContentProps } from './Page';

const BACK_BUTTONS = {
  back: { icon: ChevronLeft, accessibilityLabel: 'Back' },
  close: { icon: X, accessibilityLabel: 'Close' },
};

export interface StackPageProps extends PageContentProps {
  title: string;
  subtitle?: string;
  onBack?(): void;
  backVariant?: keyof typeof BACK_BUTTONS;
  trailing?: ReactNode;
  aboveTabBar?: boolean;
}

export function StackPage({
  title,
  subtitle,
  onBack,
  backVariant = 'back',
  trailing,
  ...pageProps
}: StackPageProps) {
  return (
    <Page
      {...pageProps}
      header={
        <Row gap="md">
          {onBack && (
            <IconButton {...BACK_BUTTONS[backVariant]} onPress={onBack} />
          )}
          <Column gap="none" fill>
            <Text role="heading" variant="heading" numberOfLines={2}>
              {title}
            </Text>
            {subtitle ? (
              <Text
                variant="label"
                maxFontSizeMultiplier={1.5}
                numberOfLines={2}
              >
                {subtitle}
              </Text>
            ) : null}
          </Column>
          {trailing}
        </Row>
      }
    />
  );
}
