import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '../../../theme';
import { Column, Row } from '../base/Flex';
import { Text } from '../base/Text';
import { Page, type PageContentProps } from './Page';

export interface TabPageProps extends PageContentProps {
  title: string;
  /** A short line above the title. */
  overline?: string;
  trailing?: ReactNode;
}

export function TabPage({
  title,
  overline,
  trailing,
  ...pageProps
}: TabPageProps) {
  return (
    <Page
      {...pageProps}
      aboveTabBar
      header={
        <Row gap="md" style={styles.header}>
          <Column gap="none" fill>
            {overline ? (
              <Text
                variant="label"
                maxFontSizeMultiplier={1.5}
                numberOfLines={1}
              >
                {overline}
              </Text>
            ) : null}
            <Text
              role="heading"
              variant={overline ? 'metric' : 'title'}
              numberOfLines={2}
            >
              {title}
            </Text>
          </Column>
          {trailing}
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget },
});
