import type {LocalizedText, PendingApproval} from '@havali/domain';

const UNREADABLE = {
  fa: 'تصویر خوانا نیست. در نور کافی از تمام مدرک عکس بگیرید.',
  en: 'The image is not readable. Photograph the whole document in good light.',
};
const NAME_MISMATCH = {
  fa: 'نام صفحه با نام روی مدرک یکی نیست.',
  en: 'The name on your page does not match the document.',
};
const PHOTO_MISMATCH = {
  fa: 'عکس صفحه باید چهرهٔ صاحب مدرک را واضح نشان بدهد.',
  en: 'Your photo must clearly show the face of the document’s holder.',
};
const NOT_IDENTITY = {
  fa: 'این تصویر مدرک هویتی نیست. عکس کارت ملی‌تان را بفرستید.',
  en: 'This is not an identity document. Send a photo of your national ID card.',
};
const EXPIRED = {
  fa: 'اعتبار این مدرک تمام شده است. مدرک معتبر بفرستید.',
  en: 'The document has expired. Send a valid one.',
};
const TITLE_MISMATCH = {
  fa: 'عنوانی که نوشته‌اید با مدرک یکی نیست.',
  en: 'The title that you entered does not match the document.',
};
const UNCONFIRMED_NUMBER = {
  fa: 'نتوانستیم تأیید کنیم که این شماره مال شماست.',
  en: 'We could not confirm that this number is yours.',
};

export const REJECTION_REASONS: Record<PendingApproval['kind'], LocalizedText[]> = {
  identity: [UNREADABLE, NAME_MISMATCH, PHOTO_MISMATCH, NOT_IDENTITY],
  license: [UNREADABLE, NAME_MISMATCH, EXPIRED, TITLE_MISMATCH],
  profileChange: [UNCONFIRMED_NUMBER, NAME_MISMATCH, PHOTO_MISMATCH],
};
