import { TabPage } from '../../components/ui';

export function SiteListScreen() {
  return <TabPage title="Sites">{null}</TabPage>;
}
