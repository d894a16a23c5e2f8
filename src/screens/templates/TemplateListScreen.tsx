import ListChecks from 'lucide-react-native/icons/list-checks';
import { useMemo, useState } from 'react';
import {
  Column,
  CreateButton,
  EmptyState,
  SegmentedChips,
  Sheet,
  StackPage,
  VirtualList,
} from '../../components/ui';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useIsLoading, useRecords } from '../../hooks/useRecords';
import { useRefresh } from '../../hooks/useRefresh';
import { selectActiveTemplates } from '../../redux/tasks/selectors';
import type { ScreenProps } from '../../types/routes';
import type { ChecklistTemplate } from '../../types/tasks';
import { compareIgnoringCase } from '../../utils/arrays';
import { StarterList } from './components/StarterList';
import { TemplateCard } from './components/TemplateCard';

type TemplateView = 'active' | 'archived';

const getKey = (template: ChecklistTemplate) => template.id;
const renderItem = (template: ChecklistTemplate) => (
  <TemplateCard template={template} />
);

export function TemplateListScreen({
  navigation,
}: ScreenProps<'TemplateList'>) {
  const isLoading = useIsLoading();
  const refresh = useRefresh();
  const templates = useRecords('checklistTemplate');
  const activeTemplates = useAppSelector(selectActiveTemplates);
  const archivedTemplates = useMemo(
    () =>
      templates
        .filter(template => template.archivedAt !== null)
        .sort((left, right) => compareIgnoringCase(left.name, right.name)),
    [templates],
  );
  const [view, setView] = useState<TemplateView>('active');
  const [isStarterSheetOpen, setIsStarterSheetOpen] = useState(false);
  const showsArchived = view === 'archived' && archivedTemplates.length > 0;

  function createTemplate(starterName?: string): void {
    setIsStarterSheetOpen(false);
    setView('active');
    navigation.navigate('TemplateEditor', { starterName });
  }

  return (
    <StackPage
      title="Checklists"
      subtitle="For maintenance and audits"
      onBack={navigation.goBack}
      scroll={false}
      floatingAction={
        activeTemplates.length > 0 && (
          <CreateButton
            accessibilityLabel="New checklist"
            onPress={() => setIsStarterSheetOpen(true)}
          />
        )
      }
      toolbar={
        archivedTemplates.length > 0 && (
          <SegmentedChips<TemplateView>
            options={[
              {
                value: 'active',
                label: 'In use',
                count: activeTemplates.length,
              },
              {
                value: 'archived',
                label: 'Archived',
                count: archivedTemplates.length,
              },
            ]}
            value={view}
            onChange={setView}
          />
        )
      }
    >
      <VirtualList
        {...refresh}
        items={showsArchived ? archivedTemplates : activeTemplates}
        getKey={getKey}
        renderItem={renderItem}
        loading={isLoading}
        scrollResetKey={view}
        empty={
          <Column>
            <EmptyState
              icon={ListChecks}
              title="No checklists yet"
              message="Every task follows one. Pick a starter and adjust it, or write your own."
            />
            <StarterList onSelect={createTemplate} />
          </Column>
        }
      />
      <Sheet
        visible={isStarterSheetOpen}
        title="New checklist"
        subtitle="You can change every item of a starter"
        onClose={() => setIsStarterSheetOpen(false)}
      >
        <StarterList onSelect={createTemplate} />
      </Sheet>
    </StackPage>
  );
}
