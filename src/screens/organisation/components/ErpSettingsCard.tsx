import DatabaseZap from 'lucide-react-native/icons/database-zap';
import KeyRound from 'lucide-react-native/icons/key-round';
import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';
import {
  EmptyState,
  IconTile,
  ListRow,
  Pill,
  RowGroup,
} from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import type { ErpSettings } from '../../../types/organisation';
import { formatDateTime } from '../../../utils/formatTime';
import { ErpSettingsSheet } from './ErpSettingsSheet';
import { SigningSecretSheet } from './SigningSecretSheet';

interface ErpSettingsCardProps {
  settings: ErpSettings;
  onChanged(): Promise<void>;
}

export function ErpSettingsCard({ settings, onChanged }: ErpSettingsCardProps) {
  const now = useNow();
  const [sheet, setSheet] = useState<'settings' | 'secret' | null>(null);
  const openSettings = () => setSheet('settings');
  const closeSheet = () => setSheet(null);
  const { erpExportEnabled, url, signingSecret, nextRunAt } = settings;

  return (
    <>
      {signingSecret === null ? (
        <EmptyState
          icon={DatabaseZap}
          title="Connect your ERP"
          message="Assets, closed tickets, and approved fills and readings are sent to it every night."
          action={{ label: 'Set up export', onPress: openSettings }}
        />
      ) : (
        <RowGroup>
          <ListRow
            leading={<IconTile icon={DatabaseZap} />}
            title="Nightly export"
            subtitle={
              nextRunAt
                ? `Next: ${formatDateTime(nextRunAt, now)}`
                : 'Nothing is sent'
            }
            trailing={
              <Pill
                label={erpExportEnabled ? 'On' : 'Off'}
                tone={erpExportEnabled ? 'success' : 'neutral'}
              />
            }
            chevron
            onPress={openSettings}
          />
          <ListRow
            leading={<IconTile icon={Link} />}
            title="Address"
            subtitle={url ?? 'Not set'}
            onPress={openSettings}
          />
          <ListRow
            leading={<IconTile icon={KeyRound} />}
            title="Signing secret"
            subtitle="Show, share or replace"
            onPress={() => setSheet('secret')}
          />
        </RowGroup>
      )}
      {sheet === 'settings' && (
        <ErpSettingsSheet
          settings={settings}
          onSaved={onChanged}
          onClose={closeSheet}
        />
      )}
      {sheet === 'secret' && signingSecret !== null && (
        <SigningSecretSheet
          initialSecret={signingSecret}
          onReplaced={onChanged}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
