import type {en} from '../en';
import {accountMessages} from './account';
import {agendaMessages} from './agenda';
import {cityRequestMessages} from './cityRequest';
import {commonMessages} from './common';
import {dashboardMessages} from './dashboard';
import {directoryMessages} from './directory';
import {followUpDetailMessages} from './followUpDetail';
import {followUpFormMessages} from './followUpForm';
import {followUpsMessages} from './followUps';
import {homeMessages} from './home';
import {mediaMessages} from './media';
import {notificationsMessages} from './notifications';
import {providerFormMessages} from './providerForm';
import {providerPageMessages} from './providerPage';
import {reviewsMessages} from './reviews';
import {serviceMessages} from './service';
import {shareQrMessages} from './shareQr';
import {statedDetailsMessages} from './statedDetails';
import {supportMessages} from './support';

export const fa: typeof en = {
  ...accountMessages,
  ...cityRequestMessages,
  ...commonMessages,
  ...dashboardMessages,
  ...directoryMessages,
  ...agendaMessages,
  ...followUpDetailMessages,
  ...followUpFormMessages,
  ...followUpsMessages,
  ...homeMessages,
  ...mediaMessages,
  ...notificationsMessages,
  ...providerFormMessages,
  ...providerPageMessages,
  ...reviewsMessages,
  ...serviceMessages,
  ...shareQrMessages,
  ...statedDetailsMessages,
  ...supportMessages,
};
