import {deleteAgendaEntry, saveAgendaEntry} from './entries';
import {dispatchAgendaReminders} from './reminders';

export const AGENDA_CALLABLES = {saveAgendaEntry, deleteAgendaEntry};

export const AGENDA_TASKS = {
  dispatchAgendaReminders: {schedule: 'every 1 minutes', run: dispatchAgendaReminders},
};
