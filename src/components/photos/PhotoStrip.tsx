import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { usePhoto } from '../../hooks/usePhoto';
import type { Photo } from '../../types/records';
import { PhotoThumbnail, Row } from '../ui';

interface StoredPhotoProps {
  photoId: string;
  label: string;
  onPress(): void;
}

export function StoredPhoto({ photoId, label, onPress }: StoredPhotoProps) {
  const { uri, uploadStatus } = usePhoto(photoId);
  return (
    <PhotoThumbnail
      uri={uri}
      status={uploadStatus}
      accessibilityLabel={label}
      onPress={onPress}
    />
  );
}

interface PhotoStripProps {
  photoIds: readonly string[];
  /** The records of photos that have left the replica. */
  archivedPhotos?: Photo[];
  /** Replaces opening the viewer. */
  onSelect?(index: number): void;
  children?: ReactNode;
}

export function PhotoStrip({
  photoIds,
  archivedPhotos,
  onSelect,
  children,
}: PhotoStripProps) {
  const openViewer = useOpenPhotoViewer(photoIds, archivedPhotos);
  return (
    <Row wrap>
      {photoIds.map((photoId, index) => (
        <StoredPhoto
          key={photoId}
          photoId={photoId}
          label={`Photo ${index + 1}`}
          onPress={() => (onSelect ?? openViewer)(index)}
        />
      ))}
      {children}
    </Row>
  );
}

export function useOpenPhotoViewer(
  photoIds: readonly string[],
  archivedPhotos?: Photo[],
): (initialIndex: number) => void {
  const navigation = useNavigation();
  return initialIndex =>
    navigation.navigate('PhotoViewer', {
      photoIds: [...photoIds],
      initialIndex,
      archivedPhotos,
    });
}
