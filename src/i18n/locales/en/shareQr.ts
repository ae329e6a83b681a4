export const shareQrMessages = {
  shareQr: {
    title: 'My QR code',
    codeLabel: 'QR code of your page',
    message:
      'Customers scan it with their camera to see your page and call you, even without the app.',
    send: 'Send link',
    copy: 'Copy link',
    copied: 'Copied',
  },
};
