export const STATUS_APPEARANCES = {
  Verified: {icon: 'check-decagram', tone: 'info', hue: 'blue'},
  PendingVerification: {icon: 'timer-sand', tone: 'warning', hue: 'amber'},
  Rejected: {icon: 'alert-circle', tone: 'danger', hue: 'red'},
  Suspended: {icon: 'pause-octagon', tone: 'danger', hue: 'red'},
} as const;
