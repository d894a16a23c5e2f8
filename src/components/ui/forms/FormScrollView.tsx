import {
  createContext,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors, spacing } from '../../../theme';

interface FieldRegistry {
  invalidFields: Set<View>;
  focusedFields: Set<View>;
}

export const FieldRegistryContext = createContext<FieldRegistry | null>(null);

function measureField(
  field: View,
  content: View,
): Promise<{ top: number; bottom: number }> {
  return new Promise(resolve => {
    field.measureLayout(content, (_left, top, _width, height) =>
      resolve({ top, bottom: top + height }),
    );
  });
}

export interface RefreshProps {
  refreshing?: boolean;
  onRefresh?(): void;
}

interface FormScrollViewProps extends RefreshProps {
  /** Each increase scrolls to the topmost field that has an error. */
  submitCount?: number;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function FormScrollView({
  submitCount = 0,
  refreshing = false,
  onRefresh,
  style,
  contentStyle,
  children,
}: FormScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  const [registry] = useState<FieldRegistry>(() => ({
    invalidFields: new Set(),
    focusedFields: new Set(),
  }));

  useEffect(() => {
    if (submitCount === 0) {
      return undefined;
    }
    // The error messages of this submission move the fields, so they are measured a frame later.
    const frameId = requestAnimationFrame(async () => {
      const content = contentRef.current;
      if (content === null || registry.invalidFields.size === 0) {
        return;
      }
      const bounds = await Promise.all(
        Array.from(registry.invalidFields, field =>
          measureField(field, content),
        ),
      );
      const firstTop = Math.min(...bounds.map(({ top }) => top));
      scrollViewRef.current?.scrollTo({
        y: Math.max(0, firstTop - spacing.xl),
      });
    });
    return () => cancelAnimationFrame(frameId);
  }, [submitCount, registry]);

  // The viewport shrinks when the keyboard opens.
  async function revealFocusedField(event: LayoutChangeEvent): Promise<void> {
    const viewportHeight = event.nativeEvent.layout.height;
    const [field] = registry.focusedFields;
    if (field === undefined || contentRef.current === null) {
      return;
    }
    const { top, bottom } = await measureField(field, contentRef.current);
    const requiredOffset = Math.min(top, bottom + spacing.lg - viewportHeight);
    if (requiredOffset > scrollOffsetRef.current) {
      scrollViewRef.current?.scrollTo({ y: requiredOffset });
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={event => {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
      }}
      onLayout={revealFocusedField}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={refreshing}
            onRefresh={onRefresh}
            colors={[colors.primary]}
          />
        )
      }
      style={style}
      contentContainerStyle={styles.container}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, contentStyle]}
      >
        <FieldRegistryContext.Provider value={registry}>
          {children}
        </FieldRegistryContext.Provider>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
});
