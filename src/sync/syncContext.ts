import type {QueryClient} from '@tanstack/react-query';
import type {Services} from '../services/createServices';
import type {Outbox} from './outbox/Outbox';

/** The first parameter of the sync module's functions. Hooks get it from `useSync`. */
export interface SyncContext {
  services: Services;
  outbox: Outbox;
  queryClient: QueryClient;
  reportError: (error: unknown) => void;
}
