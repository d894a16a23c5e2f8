export { Column, Divider, Grid, Row } from './base/Flex';
export { Icon, type IconComponent } from './base/Icon';
export { Text } from './base/Text';
export { Touchable } from './base/Touchable';
export { Avatar } from './content/Avatar';
export { ProgressBar, SegmentedBar } from './content/Bars';
export { Card, RowGroup } from './content/Card';
export { EmptyState } from './content/EmptyState';
export { HealthRing } from './content/HealthRing';
export { IconTile } from './content/IconTile';
export { LabeledValue } from './content/LabeledValue';
export { ListRow } from './content/ListRow';
export { InlineStatus, Notice } from './content/Notice';
export { AddPhotoTile, PhotoThumbnail } from './content/PhotoTiles';
export { Pill } from './content/Pill';
export { SectionHeader } from './content/SectionHeader';
export { LoadingSkeleton, SkeletonBlock } from './content/Skeleton';
export { ActionTile, CountTile } from './content/Tiles';
export { TimelineItem } from './content/TimelineItem';
export { Button, ButtonRow } from './controls/Button';
export { ChipRow, ToggleChip } from './controls/Chips';
export { CreateButton } from './controls/CreateButton';
export { FilterChip, MultiFilterChip } from './controls/FilterChips';
export { IconButton } from './controls/IconButton';
export { SearchField } from './controls/SearchField';
export { TabBar, type TabBarItem } from './controls/TabBar';
export { SegmentedChips, UnderlineTabs } from './controls/Tabs';
export type { Option } from './controls/types';
export {
  ChoiceField,
  YesNoField,
  type ChoiceFieldProps,
} from './forms/ChoiceFields';
export { DateField, type DateFieldProps } from './forms/DateField';
export { Field, type FieldProps } from './forms/Field';
export { SelectField, type SelectFieldProps } from './forms/SelectField';
export {
  MultiSelectField,
  SheetSelectField,
  type MultiSelectFieldProps,
  type SheetSelectFieldProps,
} from './forms/SheetSelectField';
export {
  NumberField,
  PasswordField,
  TextInputField,
  type NumberFieldProps,
  type TextInputFieldProps,
} from './forms/TextInputs';
export { SwitchRow, type ToggleRowProps } from './forms/ToggleRows';
export { KitProvider } from './KitProvider';
export type { ListSection } from './layout/listEntries';
export { Page } from './layout/Page';
export { StackPage, type StackPageProps } from './layout/StackPage';
export { TabPage } from './layout/TabPage';
export { VirtualList, type VirtualListProps } from './layout/VirtualList';
export { ActionSheet, type SheetAction } from './overlays/ActionSheet';
export { useConfirm } from './overlays/ConfirmDialog';
export { MultiOptionSheet, OptionSheet } from './overlays/OptionSheet';
export { Sheet } from './overlays/Sheet';
export { useToast } from './overlays/ToastProvider';
