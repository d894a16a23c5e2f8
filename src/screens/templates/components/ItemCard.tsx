import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Column,
  Divider,
  IconButton,
  ListRow,
  Row,
} from '../../../components/ui';
import { spacing } from '../../../theme';
import { isDeepEqual } from '../../../utils/objects';
import { formatItemSummary } from '../itemDisplay';
import type { ItemInput } from '../templateForm';
import { ItemFields } from './ItemFields';

interface ItemCardProps {
  item: ItemInput;
  index: number;
  isLast: boolean;
  isExpanded: boolean;
  errors?: FieldErrors<ItemInput>;
  onExpand(itemId: string | null): void;
  onChange(item: ItemInput): void;
  onMove(fromIndex: number, toIndex: number): void;
  onRemove(item: ItemInput): void;
}

function ItemCardContent({
  item,
  index,
  isLast,
  isExpanded,
  errors,
  onExpand,
  onChange,
  onMove,
  onRemove,
}: ItemCardProps) {
  const label = item.label.trim() || 'New item';
  return (
    <Card gap="sm">
      <Row gap="none" style={styles.header}>
        <Column fill>
          <ListRow
            compact
            chevron={false}
            title={`${index + 1}. ${label}`}
            subtitle={formatItemSummary(item)}
            onPress={() => onExpand(isExpanded ? null : item.id)}
          />
        </Column>
        <IconButton
          variant="plain"
          icon={ArrowUp}
          color="primary"
          accessibilityLabel={`Move up: ${label}`}
          disabled={index === 0}
          onPress={() => onMove(index, index - 1)}
        />
        <IconButton
          variant="plain"
          icon={ArrowDown}
          color="primary"
          accessibilityLabel={`Move down: ${label}`}
          disabled={isLast}
          onPress={() => onMove(index, index + 1)}
        />
      </Row>
      {(isExpanded || errors !== undefined) && (
        <Column>
          <Divider />
          <ItemFields item={item} errors={errors} onChange={onChange} />
          <Row justify="space-between">
            <Button
              variant="destructiveLink"
              icon={Trash}
              label="Remove item"
              onPress={() => onRemove(item)}
            />
            <Button
              variant="link"
              label="Done"
              onPress={() => onExpand(null)}
            />
          </Row>
        </Column>
      )}
    </Card>
  );
}

// The form clones its values on each change, so props are compared by value.
export const ItemCard = memo(ItemCardContent, isDeepEqual);

const styles = StyleSheet.create({ header: { marginRight: -spacing.md } });
