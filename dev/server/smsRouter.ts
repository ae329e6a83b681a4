import {mobileNumberSchema, normalizePhoneNumber, type EpochMs} from '@havali/domain';
import {Router, json} from 'express';
import {z} from 'zod';

export interface InboxMessage {
  phone: string;
  text: string;
  sentAt: EpochMs;
}

const sendRequestSchema = z.object({
  phone: mobileNumberSchema,
  text: z.string().min(1),
  idempotencyKey: z.string().min(1),
});

/** An SMS gateway (docs/sms-gateway.md) that prints and lists messages instead of delivering them. */
export function createSmsRouter(): Router {
  const messagesByKey = new Map<string, InboxMessage>();
  return Router()
    .post('/', json(), (request, response) => {
      const result = sendRequestSchema.safeParse({
        ...request.body,
        idempotencyKey: request.get('Idempotency-Key'),
      });
      if (!result.success) {
        response.status(400).json({error: z.prettifyError(result.error)});
        return;
      }
      const {phone, text, idempotencyKey} = result.data;
      if (!messagesByKey.has(idempotencyKey)) {
        messagesByKey.set(idempotencyKey, {phone, text, sentAt: Date.now()});
        console.log(`SMS to ${phone}: ${text.replaceAll('\n', ' ')}`);
      }
      response.sendStatus(202);
    })
    .get('/', (request, response) => {
      const {phone} = request.query;
      const messages = [...messagesByKey.values()].reverse();
      response.json(
        typeof phone === 'string'
          ? messages.filter(message => message.phone === normalizePhoneNumber(phone))
          : messages,
      );
    });
}
