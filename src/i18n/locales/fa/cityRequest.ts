export const cityRequestMessages = {
  cityRequest: {
    title: 'شهر من را هم اضافه کنید',
    message: 'درخواستتان به پشتیبانی می‌رسد و در انتخاب شهر بعدی کمکمان می‌کند.',
    nameLabel: 'شهر شما',
    namePlaceholder: 'مثلاً اصفهان',
    alreadyServed: 'حوالی همین حالا در {{city}} فعال است.',
    select: 'انتخاب {{city}}',
    submit: 'فرستادن درخواست',
    supportText: 'سلام، لطفاً شهر من را هم به حوالی اضافه کنید: {{city}}',
  },
};
