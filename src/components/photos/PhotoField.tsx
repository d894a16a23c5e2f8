import CameraOff from 'lucide-react-native/icons/camera-off';
import Expand from 'lucide-react-native/icons/expand';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import {
  usePhotoCapture,
  type PhotoCaptureOptions,
} from '../../hooks/usePhotoCapture';
import { MAX_ATTACHED_PHOTO_COUNT } from '../../rules/limits';
import { useServices } from '../../services/ServicesContext';
import {
  ActionSheet,
  AddPhotoTile,
  Button,
  Field,
  Notice,
  type FieldProps,
} from '../ui';
import { PhotoStrip, useOpenPhotoViewer } from './PhotoStrip';

export interface PhotoFieldProps extends Omit<FieldProps, 'children'> {
  captureOptions: PhotoCaptureOptions;
  value: readonly string[];
  onChange(photoIds: string[]): void;
  /** A new photo replaces the previous one, as for a receipt. */
  single?: boolean;
}

export function PhotoField({
  captureOptions,
  value: photoIds,
  onChange,
  single = false,
  ...fieldProps
}: PhotoFieldProps) {
  const { systemActions } = useServices();
  const capture = usePhotoCapture(captureOptions);
  const openViewer = useOpenPhotoViewer(photoIds);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  async function addPhoto(): Promise<void> {
    const photoId = await capture.takePhoto();
    if (photoId !== null) {
      onChange(single ? [photoId] : [...photoIds, photoId]);
    }
  }

  return (
    <Field {...fieldProps}>
      <PhotoStrip photoIds={photoIds} onSelect={setSelectedIndex}>
        {photoIds.length < MAX_ATTACHED_PHOTO_COUNT && (
          <AddPhotoTile
            label={single && photoIds.length > 0 ? 'Retake' : 'Take photo'}
            loading={capture.isCapturing}
            onPress={addPhoto}
          />
        )}
      </PhotoStrip>
      {capture.message !== null && (
        <Notice tone="critical" icon={CameraOff} message={capture.message}>
          {capture.problem === 'permissionDenied' && (
            <Button
              variant="secondary"
              label="Open settings"
              onPress={systemActions.openSettings}
            />
          )}
        </Notice>
      )}
      <ActionSheet
        visible={selectedIndex !== null}
        title="Photo"
        onClose={() => setSelectedIndex(null)}
        actions={[
          {
            label: 'View',
            icon: Expand,
            onPress: () => openViewer(selectedIndex ?? 0),
          },
          {
            label: 'Remove',
            icon: Trash,
            destructive: true,
            onPress: () =>
              onChange(photoIds.filter((_, index) => index !== selectedIndex)),
          },
        ]}
      />
    </Field>
  );
}
