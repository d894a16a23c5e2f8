import { createContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing, surfaces } from '../../../theme';
import { GradientFill } from '../base/GradientFill';
import { useBottomInset } from '../base/useKeyboard';
import { ButtonRow } from '../controls/Button';
import { FormScrollView, type RefreshProps } from '../forms/FormScrollView';

/** The padding that scrolling content needs to clear the home bar and the floating action. */
export const ContentInsetContext = createContext<number>(spacing.lg);

export interface PageContentProps extends RefreshProps {
  /** False for a child that scrolls itself, such as `VirtualList`. */
  scroll?: boolean;
  /** Stays fixed between the header and the content. */
  toolbar?: ReactNode;
  /** Buttons of equal width in a fixed bar at the foot. */
  actions?: ReactNode;
  floatingAction?: ReactNode;
  /** Each increase scrolls to the topmost field that has an error. */
  submitCount?: number;
  children?: ReactNode;
}

interface PageProps extends PageContentProps {
  header?: ReactNode;
  /** Centres the content vertically while it fits. */
  centered?: boolean;
  /** True if the tab bar below the page covers the bottom safe area. */
  aboveTabBar?: boolean;
}

export function Page({
  header,
  toolbar,
  actions,
  floatingAction,
  scroll = true,
  centered,
  aboveTabBar,
  children,
  ...scrollProps
}: PageProps) {
  const { top, left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const edgeInset = spacing.lg + (aboveTabBar || actions ? 0 : bottomInset);
  const contentInset =
    edgeInset + (floatingAction ? sizes.createButton + spacing.lg : 0);
  return (
    <View style={styles.page}>
      <GradientFill variant="page" />
      <View
        style={[
          styles.fill,
          {
            paddingTop: top + spacing.md,
            paddingLeft: left,
            paddingRight: right,
          },
        ]}
      >
        {header || toolbar ? (
          <View style={styles.header}>
            {header}
            {toolbar}
          </View>
        ) : null}
        {scroll ? (
          <FormScrollView
            {...scrollProps}
            contentStyle={[
              styles.content,
              centered && styles.centered,
              { paddingBottom: contentInset },
            ]}
          >
            {children}
          </FormScrollView>
        ) : (
          <ContentInsetContext.Provider value={contentInset}>
            {children}
          </ContentInsetContext.Provider>
        )}
        {floatingAction ? (
          <View style={[styles.floatingAction, { bottom: edgeInset }]}>
            {floatingAction}
          </View>
        ) : null}
      </View>
      {actions ? (
        <View
          style={[
            styles.actionBar,
            { paddingBottom: Math.max(bottomInset + spacing.xs, spacing.md) },
          ]}
        >
          <ButtonRow>{actions}</ButtonRow>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.pageBottom },
  fill: { flex: 1 },
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  content: { paddingTop: spacing.xs },
  centered: { justifyContent: 'center' },
  floatingAction: { position: 'absolute', right: spacing.lg },
  actionBar: {
    ...surfaces.bar,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});
