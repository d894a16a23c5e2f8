import { TabPage } from '../../components/ui';

export function TaskListScreen() {
  return <TabPage title="Tasks">{null}</TabPage>;
}
