export const homeMessages = {
  home: {
    headline: 'چه کاری در خانه دارید؟',
    changeCity: '{{city}}، تغییر شهر',
    popularServices: 'خدمات پرطرفدار',
    moreServices: 'خدمات دیگر',
    allCategories: 'همهٔ دسته‌ها',
    wholeGroup: 'همهٔ متخصص‌های {{group}}',
    serviceCount_one: '{{count, number}} خدمت',
    serviceCount_other: '{{count, number}} خدمت',
    urgent: {
      title: 'کار فوری دارید؟',
      subtitle: 'کسانی که الان کار می‌کنند',
      action: 'کار فوری: {{service}}',
      services: {plumbing: 'لوله', electrical: 'برق', locksmith: 'قفل', heating: 'گرمایش'},
    },
    invitation: {title: 'خودتان متخصص هستید؟', message: 'رایگان و بدون کمیسیون مشتری بگیرید'},
    seasonal: {
      title: 'این فصل: {{service}}',
      skills: {
        planting: {service: 'گل‌کاری باغچه', reason: 'بهار بهترین وقت کاشتن است'},
        'evaporative-cooler-service': {
          service: 'سرویس کولر آبی',
          reason: 'پیش از اولین روزهای گرم',
        },
        'split-ac-service': {
          service: 'سرویس کولر گازی',
          reason: 'با فیلتر تمیز، برق کمتری مصرف می‌شود',
        },
        'home-fumigation': {
          service: 'سم‌پاشی منزل',
          reason: 'گرما که می‌آید، حشره‌ها زیاد می‌شوند',
        },
        'evaporative-cooler-repair': {service: 'تعمیر کولر', reason: 'برای گرم‌ترین هفته‌های سال'},
        'isogam-roofing': {service: 'ایزوگام پشت‌بام', reason: 'پیش از باران‌های پاییز'},
        'combi-boiler-service': {service: 'سرویس پکیج', reason: 'پیش از روشن کردن شوفاژها'},
        'gas-heater-installation': {service: 'نصب بخاری', reason: 'نصب ایمن، با دودکش سالم'},
        'draft-sealing': {service: 'درزگیری در و پنجره', reason: 'گرما را در خانه نگه دارید'},
        'chimney-service': {service: 'بازدید دودکش', reason: 'برای سردترین شب‌های سال'},
        'carpet-cleaning': {service: 'قالی‌شویی', reason: 'پیش از شلوغی شب عید'},
        'deep-cleaning': {service: 'خانه‌تکانی', reason: 'خانه را برای نوروز آماده کنید'},
      },
    },
  },
  myProviders: {
    title: 'متخصص‌های من',
    saved: {
      title: 'نشان‌شده‌ها',
      emptyTitle: 'هنوز کسی را نشان نکرده‌اید',
      emptyMessage: 'در صفحهٔ هر متخصص قلب را بزنید تا شماره‌اش حتی بدون اینترنت دم دستتان باشد.',
    },
    recent: {
      title: 'تماس‌های اخیر',
      emptyTitle: 'هنوز تماسی نگرفته‌اید',
      emptyMessage: 'با هر متخصصی تماس بگیرید، برای دفعهٔ بعد همین‌جا می‌ماند.',
    },
  },
};
