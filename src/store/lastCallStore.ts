import {z} from 'zod';
import {createPersistedStore} from './createPersistedStore';

const lastCallSchema = z.object({
  providerId: z.string(),
  calledAt: z.number(),
  /** The list in which the user found the provider. */
  categoryId: z.string().optional(),
  /** The provider of that list to offer if the call is not answered. */
  nextCandidate: z.object({providerId: z.string(), distanceKm: z.number().nullable()}).optional(),
});

type LastCall = z.output<typeof lastCallSchema>;

const lastCallStateSchema = z.object({
  /** Null once the user has selected the call's outcome. */
  lastCall: lastCallSchema.nullable(),
  /** The app's foreground transitions since the last `startDialing`. */
  phase: z.enum(['dialing', 'inBackground', 'returned']),
});

/** Persisted, because the system can end the app's process during a call. */
export const useLastCallStore = createPersistedStore('lastCall', lastCallStateSchema, {
  lastCall: null,
  phase: 'dialing',
});

export function startDialing(): void {
  useLastCallStore.setState(({phase, lastCall}) => ({
    phase: 'dialing',
    // The second tap of a double tap keeps the call of the first.
    lastCall: phase === 'dialing' ? lastCall : null,
  }));
}

export function recordForegroundChange(isInForeground: boolean): void {
  if (!isInForeground) {
    useLastCallStore.setState({phase: 'inBackground'});
  } else if (useLastCallStore.getState().phase === 'inBackground') {
    useLastCallStore.setState({phase: 'returned'});
  }
}

export function setLastCall(lastCall: LastCall): void {
  useLastCallStore.setState({lastCall});
}

export function clearLastCall(): void {
  useLastCallStore.setState({lastCall: null});
}
