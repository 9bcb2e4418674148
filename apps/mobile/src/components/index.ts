export { Badge } from './Badge';
export { Beside } from './Beside';
export { Blank } from './Blank';
export { Button, type Action } from './Button';
export { Card } from './Card';
export { ChoiceRow } from './ChoiceRow';
export { Dialog } from './Dialog';
export { EmptyState } from './EmptyState';
export { IconButton } from './IconButton';
export { IconTile } from './IconTile';
export { List, type ListRef } from './List';
export { Loading } from './Loading';
export { Logo } from './Logo';
export { Menu, type MenuItem } from './Menu';
export { Notice } from './Notice';
export { describeTrouble, NotLoaded, type AwaitedQuery, type TroubleWords } from './NotLoaded';
export { ProgressBar } from './ProgressBar';
export { Row } from './Row';
export { Screen } from './Screen';
export { Section } from './Section';
export { Sheet } from './Sheet';
export { Skeleton } from './Skeleton';
export { SwitchRow } from './SwitchRow';
export { Text, TIGHT_TEXT_SCALE } from './Text';
export { TextField, type TextFieldProps } from './TextField';
export { showError, showToast, Toasts, useToastClearance } from './Toasts';
export {
  TAB_BAR_HEIGHT,
  TAB_BAR_PADDING,
  useTabBarInset,
  useTabBarOffset,
} from './use-tab-bar-inset';
export { useAnnouncement } from './use-announcement';
