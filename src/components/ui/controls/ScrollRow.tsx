import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors, radii, shadows, spacing } from '../../../theme';
import { Icon } from '../base/Icon';

export interface ScrollRowProps {
  role?: Role;
  /** A position in the content. The row scrolls to keep it as central as possible. */
  centerX?: number;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function OverflowMarker({ side }: { side: 'left' | 'right' }) {
  return (
    <View
      testID={`overflow-${side}`}
      style={[styles.marker, side === 'left' ? styles.left : styles.right]}
    >
      <Icon
        icon={side === 'left' ? ChevronLeft : ChevronRight}
        size={16}
        color="primary"
      />
    </View>
  );
}

/** Scrolls horizontally to the edges of the page, and marks each edge that hides content. */
export function ScrollRow({
  role,
  centerX,
  style,
  contentStyle,
  children,
}: ScrollRowProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [offset, setOffset] = useState(0);
  const maxOffset =
    viewportWidth > 0 ? Math.max(0, contentWidth - viewportWidth) : 0;

  useEffect(() => {
    if (centerX !== undefined && maxOffset > 0) {
      const centeredOffset = Math.max(0, centerX - viewportWidth / 2);
      scrollViewRef.current?.scrollTo({
        x: Math.min(maxOffset, centeredOffset),
      });
    }
  }, [centerX, viewportWidth, maxOffset]);

  function updateOffset(event: { nativeEvent: NativeScrollEvent }): void {
    setOffset(event.nativeEvent.contentOffset.x);
  }

  return (
    <View style={[styles.row, style]}>
      <ScrollView
        ref={scrollViewRef}
        role={role}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={updateOffset}
        onLayout={event => setViewportWidth(event.nativeEvent.layout.width)}
        onContentSizeChange={setContentWidth}
        contentContainerStyle={[styles.content, contentStyle]}
      >
        {children}
      </ScrollView>
      {Math.min(offset, maxOffset) > spacing.lg && (
        <OverflowMarker side="left" />
      )}
      {maxOffset - offset > spacing.lg && <OverflowMarker side="right" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.lg },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  marker: {
    position: 'absolute',
    top: 5,
    bottom: 5,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
    pointerEvents: 'none',
  },
  left: {
    left: 0,
    borderTopRightRadius: radii.md,
    borderBottomRightRadius: radii.md,
  },
  right: {
    right: 0,
    borderTopLeftRadius: radii.md,
    borderBottomLeftRadius: radii.md,
  },
});
