import { Column, Text } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { usePhoto } from '../../../hooks/usePhoto';
import { useRecord } from '../../../hooks/useRecords';
import { getDistanceM } from '../../../rules/distance';
import type { Photo } from '../../../types/records';
import { formatCoordinates, formatDistance } from '../../../utils/formatText';
import { formatDateTime } from '../../../utils/formatTime';

const UPLOAD_LABELS = {
  uploading: 'Waiting to upload',
  failed: 'Upload failed',
};

interface PhotoCaptionProps {
  photoId: string;
  archivedPhoto?: Photo;
}

export function PhotoCaption({ photoId, archivedPhoto }: PhotoCaptionProps) {
  const now = useNow();
  const { details = archivedPhoto, uploadStatus } = usePhoto(photoId);
  const record = useRecord('photo', photoId) ?? archivedPhoto;
  const site = useRecord('site', record?.siteId);
  const uploader = useRecord('user', record?.uploadedBy);
  if (details === undefined) {
    return null;
  }
  const lines = [
    [
      formatDateTime(details.takenAt, now),
      uploader?.name,
      uploadStatus && UPLOAD_LABELS[uploadStatus],
    ],
    [
      formatCoordinates(details),
      site && `${formatDistance(getDistanceM(details, site))} from site`,
    ],
  ].map(parts => parts.filter(Boolean).join(' · '));
  return (
    <Column gap="xxs">
      <Text color="inverse" align="center">
        {lines[0]}
      </Text>
      <Text variant="label" color="inverse" align="center">
        {lines[1]}
      </Text>
    </Column>
  );
}
