import { RowGroup } from '../content/Card';
import type { IconComponent } from '../base/Icon';
import { IconTile } from '../content/IconTile';
import { ListRow } from '../content/ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  subtitle?: string;
  icon: IconComponent;
  destructive?: boolean;
  onPress(): void;
}

interface ActionSheetProps {
  visible: boolean;
  title: string;
  subtitle?: string;
  actions: readonly SheetAction[];
  onClose(): void;
}

/** Closes itself before it runs an action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {actions.map(({ label, subtitle, icon, destructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            titleColor={destructive ? 'critical' : 'default'}
            subtitle={subtitle}
            accessibilityLabel={label}
            leading={
              <IconTile icon={icon} tone={destructive ? 'critical' : 'info'} />
            }
            chevron={false}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
