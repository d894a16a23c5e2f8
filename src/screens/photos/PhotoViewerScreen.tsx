import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { FlatList, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, IconButton, Row, Text } from '../../components/ui';
import { colors, sizes, spacing } from '../../theme';
import type { ScreenProps } from '../../types/routes';
import { PhotoCaption } from './components/PhotoCaption';
import { PhotoSlide, type SlideSize } from './components/PhotoSlide';

const BUTTON_APPEARANCE = { variant: 'plain', color: 'inverse' } as const;

export function PhotoViewerScreen({
  route,
  navigation,
}: ScreenProps<'PhotoViewer'>) {
  const { photoIds, initialIndex, archivedPhotos } = route.params;
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList<string>>(null);
  const [index, setIndex] = useState(initialIndex);
  const [size, setSize] = useState<SlideSize | null>(null);
  const photoId = photoIds[index];
  const lastIndex = photoIds.length - 1;
  const hasMultiplePhotos = lastIndex > 0;

  function showPhoto(nextIndex: number): void {
    setIndex(nextIndex);
    listRef.current?.scrollToIndex({ index: nextIndex, animated: false });
  }

  function renderSlides(slideSize: SlideSize) {
    const { width } = slideSize;
    return (
      <FlatList
        // A new width invalidates the scroll offset.
        key={width}
        ref={listRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={photoIds}
        keyExtractor={id => id}
        initialScrollIndex={index}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_, slideIndex) => ({
          index: slideIndex,
          length: width,
          offset: width * slideIndex,
        })}
        onScroll={({ nativeEvent }) => {
          const nearestIndex = Math.round(nativeEvent.contentOffset.x / width);
          setIndex(Math.max(0, Math.min(lastIndex, nearestIndex)));
        }}
        renderItem={slide => (
          <PhotoSlide
            photoId={slide.item}
            label={`Photo ${slide.index + 1}`}
            size={slideSize}
          />
        )}
      />
    );
  }

  return (
    <View
      style={[
        styles.page,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <StatusBar barStyle="light-content" />
      <Row style={styles.bar}>
        <IconButton
          {...BUTTON_APPEARANCE}
          icon={X}
          accessibilityLabel="Close"
          onPress={navigation.goBack}
        />
        <Text role="heading" variant="section" color="inverse">
          {hasMultiplePhotos
            ? `Photo ${index + 1} of ${photoIds.length}`
            : 'Photo'}
        </Text>
      </Row>
      <View
        style={styles.slides}
        onLayout={({ nativeEvent: { layout } }) =>
          setSize({ width: layout.width, height: layout.height })
        }
      >
        {size !== null && size.width > 0 && renderSlides(size)}
      </View>
      <Row style={styles.bar}>
        {hasMultiplePhotos && (
          <IconButton
            {...BUTTON_APPEARANCE}
            icon={ChevronLeft}
            accessibilityLabel="Previous photo"
            disabled={index === 0}
            onPress={() => showPhoto(index - 1)}
          />
        )}
        <Column fill>
          {photoId !== undefined && (
            <PhotoCaption
              photoId={photoId}
              archivedPhoto={archivedPhotos?.find(({ id }) => id === photoId)}
            />
          )}
        </Column>
        {hasMultiplePhotos && (
          <IconButton
            {...BUTTON_APPEARANCE}
            icon={ChevronRight}
            accessibilityLabel="Next photo"
            disabled={index === lastIndex}
            onPress={() => showPhoto(index + 1)}
          />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.photoViewer },
  bar: {
    minHeight: sizes.touchTarget + spacing.xl,
    paddingHorizontal: spacing.sm,
  },
  slides: { flex: 1 },
});
