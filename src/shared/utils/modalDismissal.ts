const MODAL_DISMISSAL_DELAY_MS = 150;

/**
 * iOS cannot present a view controller while another is being dismissed, and an unmounted `Modal`
 * emits no `onDismiss` event, so `callback` is delayed past the dismissal.
 */
export function runAfterModalDismissal(callback: () => void): void {
  setTimeout(callback, MODAL_DISMISSAL_DELAY_MS);
}
