export { BottomSheet } from './composites/BottomSheet';
export { ButtonRow } from './composites/ButtonRow';
export { ConfirmationSheet } from './composites/ConfirmationSheet';
export { ContentState, ErrorState, LoadingState } from './composites/ContentState';
export {
  BackButton,
  HeaderBar,
  SettingsButton,
  StackHeader,
  TabHeader
} from './composites/headers';
export { ListCard, ListRow } from './composites/ListRow';
export { ModalHost } from './composites/modals';
export { Notice } from './composites/Notice';
export { ProgressiveRenderer } from './composites/ProgressiveRenderer';
export { Screen, useBottomClearance } from './composites/Screen';
export { SearchField } from './composites/SearchField';
export { Section } from './composites/Section';
export { SegmentedControl } from './composites/SegmentedControl';
export { SnackbarProvider, useSnackbar } from './composites/SnackbarProvider';
export { subscribeToAppState } from './primitives/app-state';
export { AppText } from './primitives/AppText';
export { Badge } from './primitives/Badge';
export { Button } from './primitives/Button';
export { Card } from './primitives/Card';
export { Chip } from './primitives/Chip';
export { Icon, type IconGlyph } from './primitives/Icon';
export { IconButton } from './primitives/IconButton';
export { MushroomGlyph } from './primitives/MushroomGlyph';
export { ProgressBar } from './primitives/ProgressBar';
export { Column, Row } from './primitives/Stack';
export { TextField } from './primitives/TextField';
export { Touchable } from './primitives/Touchable';
export { useAnnouncement } from './primitives/use-announcement';
export { DeletableCard } from './composites/DeletableCard';
export { useUndoableDeletion } from './composites/use-undoable-deletion';
export { RecordLoader } from './composites/RecordLoader';
export { RecordSection } from './composites/RecordSection';
export { SearchModal } from './composites/SearchModal';
export { SearchResultList } from './composites/SearchResultList';
export { useIsNarrowLayout } from './composites/use-is-narrow-layout';
export { SwitchRow } from './composites/SwitchRow';
export { useCloseScreen } from './composites/use-close-screen';
