/**
 * Names each sheet's dialog after its heading. react-native-web gives a `Modal` the dialog role,
 * and react-native-actions-sheet passes no label to its `Modal`.
 */
export function labelSheetDialogs(): void {
  const observer = new MutationObserver(() => {
    document.querySelectorAll('[role="dialog"]:not([aria-label])').forEach(dialog => {
      const heading = dialog.querySelector('[role="heading"]');
      dialog.setAttribute('aria-label', heading?.textContent ?? 'Menu');
    });
  });
  observer.observe(document.body, {subtree: true, attributeFilter: ['role']});
}
