import type {AgendaEntry} from '@havali/domain';
import type {CollectionReference} from 'firebase-admin/firestore';
import {getCollection} from '../core/collections';
import type {Context} from '../core/context';

export function getAgendaEntries({firestore}: Context): CollectionReference<AgendaEntry> {
  return getCollection(firestore, 'agendaEntries');
}
