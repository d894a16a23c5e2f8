import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { HttpClient } from '../../api/client';
import { ConnectionNotice } from '../../components/ConnectionNotice';
import {
  Button,
  EmptyState,
  IconTile,
  ListRow,
  Pill,
  RowGroup,
  StackPage,
  useConfirm,
  useToast,
} from '../../components/ui';
import { useApiAction, useApiQuery } from '../../hooks/useApi';
import type { ApiKey, CreatedApiKey } from '../../types/organisation';
import type { ScreenProps } from '../../types/routes';
import { formatDate } from '../../utils/formatTime';
import { ApiKeySheet } from './components/ApiKeySheet';
import { CreatedApiKeyPage } from './components/CreatedApiKeyPage';
import { QueryContent } from './components/QueryContent';

const fetchApiKeys = (http: HttpClient) => http.GET('/api-keys');

function ApiKeyRow({ apiKey, onRevoke }: { apiKey: ApiKey; onRevoke(): void }) {
  const { name, createdAt, revokedAt } = apiKey;
  if (revokedAt) {
    return (
      <ListRow
        leading={<IconTile icon={KeyRound} tone="neutral" />}
        title={name}
        subtitle={`${formatDate(createdAt)} to ${formatDate(revokedAt)}`}
        trailing={<Pill label="Revoked" tone="neutral" />}
      />
    );
  }
  return (
    <ListRow
      leading={<IconTile icon={KeyRound} />}
      title={name}
      subtitle={`Created ${formatDate(createdAt)}`}
      action={
        <Button
          variant="destructiveLink"
          label="Revoke"
          accessibilityLabel={`Revoke ${name}`}
          onPress={onRevoke}
        />
      }
    />
  );
}

export function ApiKeyListScreen({ navigation }: ScreenProps<'ApiKeyList'>) {
  const confirm = useConfirm();
  const showToast = useToast();
  const [isCreating, setIsCreating] = useState(false);
  const [createdKey, setCreatedKey] = useState<CreatedApiKey | null>(null);
  const query = useApiQuery(fetchApiKeys);
  const revokeRequest = useApiAction((http, apiKeyId: string) =>
    http.DELETE('/api-keys/{api_key_id}', {
      params: { path: { api_key_id: apiKeyId } },
    }),
  );

  async function revokeKey({ id, name }: ApiKey): Promise<void> {
    const isConfirmed = await confirm({
      title: `Revoke ${name}?`,
      message:
        'Alarms and readings sent with this key are refused from now on. This cannot be undone.',
      confirmLabel: 'Revoke key',
      destructive: true,
    });
    if (isConfirmed && (await revokeRequest.run(id)).isSuccess) {
      showToast('Key revoked');
      await query.refetch();
    }
  }

  function showCreatedKey(apiKey: CreatedApiKey): void {
    setCreatedKey(apiKey);
    query.refetch();
  }

  if (createdKey !== null) {
    return (
      <CreatedApiKeyPage
        apiKey={createdKey}
        onDone={() => setCreatedKey(null)}
      />
    );
  }
  return (
    <StackPage
      title="API keys"
      subtitle="For systems that send alarms and readings"
      onBack={navigation.goBack}
      refreshing={false}
      onRefresh={query.refetch}
      toolbar={
        query.data && (
          <ConnectionNotice
            request={revokeRequest.error ? revokeRequest : query}
          />
        )
      }
      actions={
        <Button
          icon={Plus}
          label="New key"
          onPress={() => setIsCreating(true)}
        />
      }
    >
      <QueryContent query={query}>
        {({ apiKeys }) =>
          apiKeys.length === 0 ? (
            <EmptyState
              icon={KeyRound}
              title="No API keys yet"
              message="Create a key for your monitoring system, and its alarms reach your team as they happen."
            />
          ) : (
            <RowGroup>
              {apiKeys.map(apiKey => (
                <ApiKeyRow
                  key={apiKey.id}
                  apiKey={apiKey}
                  onRevoke={() => revokeKey(apiKey)}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryContent>
      {isCreating && (
        <ApiKeySheet
          onCreated={showCreatedKey}
          onClose={() => setIsCreating(false)}
        />
      )}
    </StackPage>
  );
}
