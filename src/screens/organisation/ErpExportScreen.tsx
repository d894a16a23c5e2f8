import Play from 'lucide-react-native/icons/play';
import type { HttpClient } from '../../api/client';
import { ConnectionNotice } from '../../components/ConnectionNotice';
import {
  Button,
  Card,
  RowGroup,
  SectionHeader,
  StackPage,
  Text,
  useToast,
} from '../../components/ui';
import { useApiAction, useApiQuery } from '../../hooks/useApi';
import type { ScreenProps } from '../../types/routes';
import { ErpExportRow } from './components/ErpExportRow';
import { ErpSettingsCard } from './components/ErpSettingsCard';
import { QueryContent } from './components/QueryContent';
import { useErpHistory } from './useErpHistory';

const TOASTS_BY_STATUS = {
  pending: { message: 'The export is still running', tone: 'info' },
  sent: { message: 'Export sent', tone: 'success' },
  failed: {
    message: 'The export failed. Its records go with the next one.',
    tone: 'critical',
  },
} as const;

const fetchSettings = (http: HttpClient) => http.GET('/erp/settings');

function ExportHistory({
  history,
}: {
  history: ReturnType<typeof useErpHistory>;
}) {
  const latestLink = { label: 'Show latest', onPress: history.showFirstPage };
  return (
    <>
      <SectionHeader
        title="History"
        link={history.isFirstPage ? undefined : latestLink}
      />
      <QueryContent query={history.query}>
        {page =>
          page.exports.length === 0 ? (
            <Card>
              <Text color="secondary">
                No exports yet. Use Run now to try the connection.
              </Text>
            </Card>
          ) : (
            <RowGroup>
              {page.exports.map(erpExport => (
                <ErpExportRow key={erpExport.id} erpExport={erpExport} />
              ))}
            </RowGroup>
          )
        }
      </QueryContent>
      {history.query.data?.nextBefore ? (
        <Button
          variant="link"
          label="Show older exports"
          onPress={history.showOlderPage}
        />
      ) : null}
    </>
  );
}

export function ErpExportScreen({ navigation }: ScreenProps<'ErpExport'>) {
  const showToast = useToast();
  const settingsQuery = useApiQuery(fetchSettings);
  const history = useErpHistory();
  const runRequest = useApiAction(http => http.POST('/erp/exports'));
  const settings = settingsQuery.data;
  const isSetUp = Boolean(settings?.signingSecret);
  const failedRequest = [runRequest, settingsQuery].find(({ error }) => error);

  async function runExport(): Promise<void> {
    const result = await runRequest.run();
    if (result.isSuccess) {
      const { message, tone } = TOASTS_BY_STATUS[result.data.status];
      showToast(message, tone);
      history.showFirstPage();
    }
  }

  return (
    <StackPage
      title="ERP export"
      onBack={navigation.goBack}
      refreshing={false}
      onRefresh={() => {
        settingsQuery.refetch();
        history.showFirstPage();
      }}
      toolbar={settings && <ConnectionNotice request={failedRequest} />}
      actions={
        isSetUp && (
          <Button
            icon={Play}
            label="Run now"
            disabled={!settings?.erpExportEnabled}
            loading={runRequest.isRunning || history.hasRunningExport}
            onPress={runExport}
          />
        )
      }
    >
      <QueryContent query={settingsQuery}>
        {data => (
          <ErpSettingsCard settings={data} onChanged={settingsQuery.refetch} />
        )}
      </QueryContent>
      {isSetUp && <ExportHistory history={history} />}
    </StackPage>
  );
}
