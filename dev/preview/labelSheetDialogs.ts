const DEFAULT_LABEL = 'Menu';
// A sheet's heading mounts after its dialog, so the default label is checked again.
const DIALOG_SELECTOR = `[role="dialog"]:is(:not([aria-label]), [aria-label="${DEFAULT_LABEL}"])`;

/**
 * Names each sheet's dialog after its heading. react-native-web gives a `Modal` the dialog role,
 * and react-native-actions-sheet passes no label to its `Modal`.
 */
export function labelSheetDialogs(): void {
  const observer = new MutationObserver(() => {
    document.querySelectorAll(DIALOG_SELECTOR).forEach(dialog => {
      dialog.setAttribute('aria-label', dialog.querySelector('h1')?.textContent ?? DEFAULT_LABEL);
    });
  });
  observer.observe(document.body, {subtree: true, childList: true, attributeFilter: ['role']});
}
