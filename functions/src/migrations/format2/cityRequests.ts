import {cityRequestFormSchema} from '@havali/domain';
import {FieldValue} from 'firebase-admin/firestore';
import {getSupportThreads} from '../../support/supportThreads';
import type {MigrationStep} from '../migrationStep';

/** Format 1 held a city request only as a message: a prefilled sentence, then the typed name. */
const REQUEST_PATTERN = /(?:bring Havali to my city|به حوالی اضافه کنید):(.*)/;

export const CITY_REQUEST_STEP: MigrationStep = {
  name: 'format2/cityRequests',
  collectionName: 'supportMessages',
  async migrateDocument(context, {id}) {
    const message = (await context.collections.supportMessages.doc(id).get()).data();
    const {data: request} = cityRequestFormSchema.safeParse({
      requestedCity: message?.text.match(REQUEST_PATTERN)?.[1],
    });
    if (!message || !request) {
      return;
    }
    await context.firestore.runTransaction(async transaction => {
      const thread = await transaction.get(getSupportThreads(context).doc(message.userId));
      if (thread.exists) {
        transaction.update(thread.ref, {
          requestedCities: FieldValue.arrayUnion(request.requestedCity),
        });
      }
    });
  },
};
