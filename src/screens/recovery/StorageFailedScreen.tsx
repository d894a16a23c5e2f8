import { TabPage } from '../../components/ui';

export function StorageFailedScreen() {
  return <TabPage title="Storage">{null}</TabPage>;
}
