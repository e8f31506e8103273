import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  /** `null` omits the cancel button, for a dialog that only informs. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

export interface MenuOption {
  label: string;
  description?: string;
  icon?: LucideIcon;
  /** Makes the option a radio button. */
  isSelected?: boolean;
  isDestructive?: boolean;
  /** Runs after the menu has closed. */
  onPress: () => void;
}

export interface MenuContent {
  title?: string;
  options: MenuOption[];
  /** Runs after the user has closed the menu without choosing an option. */
  onDismiss?: () => void;
}

export interface SelectionOption {
  id: string;
  title: string;
  subtitle?: string;
  /** Matched by the search field, but not shown. */
  keywords?: string;
  leading?: ReactNode;
}

export type ToastKind = 'success' | 'error' | 'info';

/** Closes a sheet, then runs `afterClose`, which may present a picker or another overlay. */
export type CloseSheet = (afterClose?: () => void) => void;

export interface OverlayActions {
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  /** Closes the open menu and cancels the open dialog. */
  dismissOverlays: () => void;
  showMenu: (content: MenuContent) => void;
  showToast: (message: string, kind?: ToastKind) => void;
}
