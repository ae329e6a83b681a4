export const shareQrMessages = {
  shareQr: {
    title: 'کیوآر کد صفحهٔ من',
    codeLabel: 'کیوآر کد صفحهٔ شما',
    message:
      'مشتری با دوربین گوشی اسکن می‌کند، صفحه‌تان را می‌بیند و تماس می‌گیرد؛ حتی بدون نصب برنامه.',
    send: 'ارسال لینک',
    copy: 'کپی لینک',
    copied: 'کپی شد',
  },
};
