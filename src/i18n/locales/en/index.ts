import {accountMessages} from './account';
import {commonMessages} from './common';
import {dashboardMessages} from './dashboard';
import {directoryMessages} from './directory';
import {followUpsMessages} from './followUps';
import {mediaMessages} from './media';
import {notificationsMessages} from './notifications';
import {providerFormMessages} from './providerForm';
import {providerPageMessages} from './providerPage';
import {reviewsMessages} from './reviews';
import {serviceMessages} from './service';
import {supportMessages} from './support';

export const en = {
  ...accountMessages,
  ...commonMessages,
  ...dashboardMessages,
  ...directoryMessages,
  ...followUpsMessages,
  ...mediaMessages,
  ...notificationsMessages,
  ...providerFormMessages,
  ...providerPageMessages,
  ...reviewsMessages,
  ...serviceMessages,
  ...supportMessages,
};
