export { AppMark } from './AppMark';
export { BackdropTarget } from './Backdrop';
export { Badge, TagBadge } from './Badge';
export { Banner } from './Banner';
export { Button } from './Button';
export { Card } from './Card';
export { Checkbox, CheckboxMark } from './Checkbox';
export { Chip, ChipRow, type ChipProps } from './Chip';
export { ColorDot } from './ColorDot';
export type { ConfirmOptions } from './ConfirmDialog';
export { ConfirmProvider, useConfirm } from './ConfirmProvider';
export { EmptyState } from './EmptyState';
export * from './haptics';
export { HeaderRow } from './HeaderRow';
export { Icon, type IconName } from './Icon';
export { IconButton } from './IconButton';
export { IconFact, type IconFactProps } from './IconFact';
export { Illustration } from './Illustration';
export { LargeHeader } from './LargeHeader';
export { Divider, ListGroup } from './ListGroup';
export { ListRow, type ListRowProps } from './ListRow';
export { OptionSheet } from './OptionSheet';
export { PressableScale } from './PressableScale';
export { ProgressBar } from './ProgressBar';
export { Screen, type ScreenScrollView } from './Screen';
export { Section, SectionHeader } from './SectionHeader';
export { SegmentedControl, type Segment } from './SegmentedControl';
export { Sheet, type SheetProps } from './Sheet';
export { LoadingState, Skeleton } from './Skeleton';
export { StackHeader } from './StackHeader';
export { SwipeToDelete } from './SwipeToDelete';
export { SwitchRow } from './SwitchRow';
export {
  PRIORITY_BAR_COLORS,
  PRIORITY_COLORS,
  PRIORITY_LABELS,
  PriorityBadge,
  PriorityControl,
} from './TaskPriority';
export { StatusControl, StatusIcon } from './TaskStatus';
export { Text, type TextColor, type TextProps } from './Text';
export { FieldMessage, TextField } from './TextField';
export { TextInput, type TextInputProps } from './TextInput';
export { Toast, type ToastData } from './Toast';
export { useAnnouncement } from './useAnnouncement';
export { type Form, useForm } from './useForm';
