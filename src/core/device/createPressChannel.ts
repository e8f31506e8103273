import type {Emitter} from './createEmitter';

/** Delivers deep link URLs to one listener, and buffers the latest while there is none. */
export function createPressChannel(): Emitter<string> {
  let activeListener: ((deepLinkUrl: string) => void) | null = null;
  let bufferedUrl: string | null = null;

  function emit(deepLinkUrl: string): void {
    bufferedUrl = activeListener ? null : deepLinkUrl;
    activeListener?.(deepLinkUrl);
  }

  return {
    emit,
    subscribe(listener) {
      activeListener = listener;
      if (bufferedUrl) {
        emit(bufferedUrl);
      }
      return () => {
        if (activeListener === listener) {
          activeListener = null;
        }
      };
    },
  };
}
