import type {Services} from '../services/createServices';
import {useSync} from './useSync';

export function useServices(): Services {
  return useSync().services;
}
