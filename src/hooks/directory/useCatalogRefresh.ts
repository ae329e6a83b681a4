import {useQuery} from '@tanstack/react-query';
import {getCatalogQuery} from '../../sync/catalogSync';
import {useServices} from '../useServices';

/** Downloads newly published categories and cities when the screen opens. */
export function useCatalogRefresh(): void {
  useQuery(getCatalogQuery(useServices().firebase));
}
