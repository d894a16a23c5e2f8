import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Plus from 'lucide-react-native/icons/plus';
import Wrench from 'lucide-react-native/icons/wrench';
import { IconTile, ListRow, RowGroup } from '../../../components/ui';
import { STARTER_TEMPLATES } from '../../../rules/starterTemplates';

interface StarterListProps {
  /** `starterName` is undefined for a blank template. */
  onSelect(starterName?: string): void;
}

export function StarterList({ onSelect }: StarterListProps) {
  return (
    <RowGroup>
      {STARTER_TEMPLATES.map(({ name, description, taskType }) => (
        <ListRow
          key={name}
          title={name}
          subtitle={description}
          leading={
            <IconTile
              icon={taskType === 'audit' ? ClipboardCheck : Wrench}
              tone="info"
            />
          }
          onPress={() => onSelect(name)}
        />
      ))}
      <ListRow
        title="Blank checklist"
        subtitle="Write your own items."
        leading={<IconTile icon={Plus} tone="neutral" />}
        onPress={() => onSelect()}
      />
    </RowGroup>
  );
}
