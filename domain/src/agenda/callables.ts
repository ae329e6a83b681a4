import {z} from 'zod';
import {followUpFormSchema} from '../followUps/callables';
import {ADDRESS_TEXT_LENGTH} from '../followUps/models';
import {createNormalizedSchema, createTitleSchema, idSchema} from '../schemas';
import {normalizeContactNumber} from '../text/phoneNumber';
import {AGENDA_CUSTOMER_NAME_LENGTH} from './models';

export const agendaEntryFormSchema = followUpFormSchema
  .pick({title: true, scheduledAt: true, leadMinutes: true})
  .extend({
    customerName: createTitleSchema(AGENDA_CUSTOMER_NAME_LENGTH),
    customerPhone: createNormalizedSchema(
      input => (input.trim() === '' ? '' : normalizeContactNumber(input)),
      'contactNumber',
    ),
    addressText: createTitleSchema(ADDRESS_TEXT_LENGTH),
  });

export type AgendaEntryFormValues = z.output<typeof agendaEntryFormSchema>;

export const AGENDA_CALLABLE_SCHEMAS = {
  saveAgendaEntry: agendaEntryFormSchema.extend({id: idSchema}),
  deleteAgendaEntry: z.object({id: idSchema}),
};

export type AgendaCallableResults = Record<keyof typeof AGENDA_CALLABLE_SCHEMAS, void>;
