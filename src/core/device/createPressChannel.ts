import type {Emitter} from './createEmitter';

/** Delivers deep link URLs to one listener, and buffers the latest while there is none. */
export function createPressChannel(): Emitter<string> {
  let activeListener: ((deepLinkUrl: string) => void) | null = null;
  let bufferedUrl: string | null = null;

  function emitPress(deepLinkUrl: string): void {
    bufferedUrl = activeListener ? null : deepLinkUrl;
    activeListener?.(deepLinkUrl);
  }

  return {
    emit: emitPress,
    subscribe(listener) {
      activeListener = listener;
      if (bufferedUrl) {
        emitPress(bufferedUrl);
      }
      return () => {
        if (activeListener === listener) {
          activeListener = null;
        }
      };
    },
  };
}
