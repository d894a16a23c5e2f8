import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../theme';
import { GradientFill } from '../base/GradientFill';
import { Icon, type IconComponent } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

const TILE_SIZE = 64;

const UPLOAD_STATUSES = {
  uploading: { icon: CloudUpload, description: 'waiting to upload' },
  failed: { icon: CircleAlert, description: 'upload failed' },
};

interface PhotoThumbnailProps {
  uri?: string | null;
  accessibilityLabel: string;
  placeholderIcon?: IconComponent;
  status?: keyof typeof UPLOAD_STATUSES;
  onPress?(): void;
}

export function PhotoThumbnail({
  uri,
  accessibilityLabel,
  placeholderIcon = ImageIcon,
  status,
  onPress,
}: PhotoThumbnailProps) {
  const [unreadableUri, setUnreadableUri] = useState<string | null>(null);
  const uploadStatus = status && UPLOAD_STATUSES[status];
  const label = uploadStatus
    ? `${accessibilityLabel}, ${uploadStatus.description}`
    : accessibilityLabel;
  const content = (
    <>
      <GradientFill variant="photo" />
      {!uploadStatus && (
        <Icon icon={placeholderIcon} size={24} color="inverse" />
      )}
      {uri && uri !== unreadableUri ? (
        <Image
          source={{ uri }}
          resizeMethod="resize"
          onError={() => setUnreadableUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {uploadStatus && (
        <View style={[StyleSheet.absoluteFill, styles.statusOverlay]}>
          <Icon icon={uploadStatus.icon} size={24} color="inverse" />
        </View>
      )}
    </>
  );
  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={styles.thumbnail}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={styles.thumbnail}>
      {content}
    </View>
  );
}

interface AddPhotoTileProps {
  label?: string;
  accessibilityLabel?: string;
  icon?: IconComponent;
  loading?: boolean;
  onPress(): void;
}

export function AddPhotoTile({
  label = 'Take photo',
  accessibilityLabel = label,
  icon = Camera,
  loading = false,
  onPress,
}: AddPhotoTileProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={loading}
      onPress={onPress}
      style={styles.addTile}
    >
      {loading ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <Icon icon={icon} color="primary" />
      )}
      <Text variant="link" color="primary">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    overflow: 'hidden',
  },
  statusOverlay: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backdrop,
  },
  addTile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: TILE_SIZE,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.dashedFill,
    borderColor: colors.dashedBorder,
    borderRadius: radii.md,
    borderStyle: 'dashed',
    borderWidth: 1,
  },
});
