import type {Unsubscribe} from '../services/deviceTypes';

type LinkListener = (url: string) => void;

interface LinkDispatcher {
  dispatchLink(url: string): void;
  /** The first listener also receives the last link that arrived before it was added. */
  addListener(listener: LinkListener): Unsubscribe;
}

/** Holds the link that launched the app until navigation is ready for it. */
export function createLinkDispatcher(): LinkDispatcher {
  const listeners = new Set<LinkListener>();
  let pendingUrl: string | null = null;

  function dispatchLink(url: string): void {
    pendingUrl = listeners.size === 0 ? url : null;
    listeners.forEach(listener => listener(url));
  }

  function addListener(listener: LinkListener): Unsubscribe {
    listeners.add(listener);
    if (pendingUrl !== null) {
      dispatchLink(pendingUrl);
    }
    return () => listeners.delete(listener);
  }

  return {dispatchLink, addListener};
}
