import type {Unsubscribe} from '../services/device';

type PressListener = (url: string) => void;

export interface PressDispatcher {
  /** Ignores a `pressId` that it has already received. */
  dispatchPress(pressId: string, url: string): void;
  /** The first listener also receives the last press that arrived before it was added. */
  addListener(listener: PressListener): Unsubscribe;
}

/** The press that launches the app arrives before the first render, and twice on Android. */
export function createPressDispatcher(): PressDispatcher {
  const listeners = new Set<PressListener>();
  const receivedPressIds = new Set<string>();
  let pendingUrl: string | null = null;

  return {
    dispatchPress(pressId, url) {
      if (receivedPressIds.has(pressId)) {
        return;
      }
      receivedPressIds.add(pressId);
      pendingUrl = listeners.size === 0 ? url : null;
      listeners.forEach(listener => listener(url));
    },

    addListener(listener) {
      listeners.add(listener);
      if (pendingUrl !== null) {
        listener(pendingUrl);
        pendingUrl = null;
      }
      return () => listeners.delete(listener);
    },
  };
}
