export const statedDetailsMessages = {
  statedDetails: {
    title: 'قیمت و سابقه',
    hint: 'همه اختیاری‌اند و با برچسب «به گفتهٔ متخصص» نمایش داده می‌شوند.',
    pricesHeading: 'شروع قیمت‌ها، به تومان',
    unit: 'واحد',
    renew: 'قیمتم هنوز همین است',
    statedIn: 'آخرین اعلام: {{month}}',
    expired:
      'بیش از شش ماه از این قیمت گذشته و دیگر در فهرست‌ها نمی‌آید. تغییرش دهید یا تأییدش کنید.',
    aboutHeading: 'دربارهٔ شما',
    experience: 'چند سال سابقه دارید؟',
    warranty: 'ضمانت کار',
    monthCount_one: '{{count, number}} ماه',
    monthCount_other: '{{count, number}} ماه',
    gender: 'جنسیت',
    genderHint:
      'بعضی مشتری‌ها دنبال متخصص خانم یا آقا می‌گردند. اگر جنسیتتان را مشخص نکنید، در نتایج این فیلتر دیده نمی‌شوید.',
    notStated: 'نمی‌گویم',
    saved: 'قیمت و سابقه‌تان ذخیره شد',
    invalid: 'قسمتی را که قرمز شده اصلاح کنید',
    offline: 'آفلاین هستید. برای ذخیره به اینترنت وصل شوید.',
    priceCount: '{{value, number}} از {{total, number}} مهارت قیمت دارد',
    noPrices: 'هنوز قیمتی ننوشته‌اید',
    reminder: {
      title: 'قیمت‌هایتان هنوز همان است؟',
      message: 'این قیمت‌ها بیش از شش ماه است به‌روز نشده‌اند و در فهرست‌ها نمی‌آیند: {{skills}}',
      action: 'به‌روزرسانی قیمت‌ها',
    },
  },
  nightCalls: {
    title: 'شب‌ها کار فوری قبول می‌کنم',
    hint: 'هر شب از {{hours}} «باز» دیده می‌شوید، مگر وقتی کار نمی‌گیرید.',
  },
  skillPresets: {
    title: 'از شغلتان شروع کنید',
    alternative: 'یا مهارت‌ها را یکی‌یکی انتخاب کنید',
    names: {
      plumber: 'لوله‌کش عمومی',
      electrician: 'برق‌کار ساختمان',
      cleaner: 'نظافتچی',
      carpenter: 'نجار و کابینت‌ساز',
      heatingTechnician: 'تعمیرکار پکیج',
      coolingTechnician: 'سرویس‌کار کولر',
    },
  },
};
