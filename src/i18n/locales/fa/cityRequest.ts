export const cityRequestMessages = {
  cityRequest: {
    title: 'شهر من را هم اضافه کنید',
    message:
      'شهرهایی را که درخواست بیشتری دارند زودتر اضافه می‌کنیم. درخواستتان به پشتیبانی می‌رسد.',
    nameLabel: 'شهر شما',
    namePlaceholder: 'مثلاً اصفهان',
    alreadyServed: 'حوالی همین حالا در {{city}} فعال است.',
    select: 'انتخاب {{city}}',
    submit: 'فرستادن درخواست',
    supportText: 'سلام، لطفاً شهر من را هم به حوالی اضافه کنید: {{city}}',
  },
};
