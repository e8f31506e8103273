import {useCallback, useMemo, useRef, useState, type ReactNode} from 'react';
import {Keyboard} from 'react-native';

import {OverlayContext} from '../hooks/useOverlayActions';
import type {ConfirmOptions, MenuContent, OverlayActions, ToastKind} from '../types/overlays';
import {runAfterModalDismissal} from '../utils/modalDismissal';
import {ConfirmDialog} from './ConfirmDialog';
import {OptionMenu} from './OptionMenu';
import {Toast} from './Toast';

interface MenuState {
  /** Remounts the sheet when one menu replaces another within a single render. */
  id: number;
  content: MenuContent;
}

interface ToastState {
  id: number;
  message: string;
  kind: ToastKind;
}

interface OverlayProviderProps {
  children: ReactNode;
}

/** Renders the overlays of `useConfirm`, `useOptionMenu` and `useToast`. */
export function OverlayProvider({children}: OverlayProviderProps) {
  const [dialog, setDialog] = useState<ConfirmOptions | null>(null);
  const [menu, setMenu] = useState<MenuState | null>(null);
  const [toast, setToast] = useState<ToastState | null>(null);
  const resolveDialogRef = useRef<(isConfirmed: boolean) => void>(null);
  const nextMenuIdRef = useRef(0);
  const hideToast = useCallback(() => setToast(null), []);

  const actions = useMemo<OverlayActions>(
    () => ({
      confirm: options =>
        new Promise(resolve => {
          // A dialog that is replaced counts as cancelled.
          resolveDialogRef.current?.(false);
          resolveDialogRef.current = resolve;
          Keyboard.dismiss();
          setDialog(options);
        }),
      dismissOverlays: () => {
        resolveDialogRef.current?.(false);
        setDialog(null);
        setMenu(null);
      },
      showMenu: content => setMenu({id: nextMenuIdRef.current++, content}),
      showToast: (message, kind = 'success') =>
        setToast(previous => ({id: (previous?.id ?? 0) + 1, message, kind})),
    }),
    [],
  );

  function handleAnswer(isConfirmed: boolean) {
    const resolveDialog = resolveDialogRef.current;
    resolveDialogRef.current = null;
    setDialog(null);
    runAfterModalDismissal(() => resolveDialog?.(isConfirmed));
  }

  return (
    <OverlayContext value={actions}>
      {children}
      {menu && <OptionMenu key={menu.id} {...menu.content} onClose={() => setMenu(null)} />}
      {dialog && <ConfirmDialog {...dialog} onAnswer={handleAnswer} />}
      {toast && (
        <Toast key={toast.id} message={toast.message} kind={toast.kind} onExpire={hideToast} />
      )}
    </OverlayContext>
  );
}
