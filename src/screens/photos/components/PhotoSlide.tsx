import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { ActivityIndicator, Image, ScrollView, StyleSheet } from 'react-native';
import { Button, Column, Icon, Text } from '../../../components/ui';
import { usePhoto } from '../../../hooks/usePhoto';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { colors, spacing } from '../../../theme';

const MAX_ZOOM_SCALE = 4;

export interface SlideSize {
  width: number;
  height: number;
}

interface PhotoSlideProps {
  photoId: string;
  label: string;
  size: SlideSize;
}

export function PhotoSlide({ photoId, label, size }: PhotoSlideProps) {
  const { uri, fileStatus, reload } = usePhoto(photoId);
  const { isOnline } = useSyncStatus();
  const [isUnreadable, setIsUnreadable] = useState(false);

  function retry(): void {
    setIsUnreadable(false);
    reload();
  }

  if (fileStatus === 'loading') {
    return (
      <Column justify="center" style={size}>
        <ActivityIndicator
          aria-label="Loading photo"
          size="large"
          color={colors.textInverse}
        />
      </Column>
    );
  }
  if (fileStatus === 'unavailable' || isUnreadable) {
    return (
      <Column align="center" justify="center" style={[size, styles.message]}>
        <Icon icon={ImageOff} size={40} color="inverse" />
        <Text variant="section" color="inverse" align="center">
          {isOnline ? "Couldn't load this photo" : 'Not available offline'}
        </Text>
        <Text variant="body" color="inverse" align="center">
          {isOnline
            ? 'It may still be uploading from the phone that took it.'
            : 'This photo will load when you are back online.'}
        </Text>
        {isOnline && (
          <Button variant="secondary" label="Try again" onPress={retry} />
        )}
      </Column>
    );
  }
  // React Native implements pinch to zoom on iOS only.
  return (
    <ScrollView
      maximumZoomScale={MAX_ZOOM_SCALE}
      showsHorizontalScrollIndicator={false}
      showsVerticalScrollIndicator={false}
      style={size}
    >
      <Image
        accessible
        role="img"
        aria-label={label}
        source={{ uri }}
        resizeMode="contain"
        onError={() => setIsUnreadable(true)}
        style={size}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.xxl },
});
