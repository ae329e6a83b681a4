export const STATUS_APPEARANCES = {
  Verified: {icon: 'check-decagram', tone: 'info'},
  PendingVerification: {icon: 'timer-sand', tone: 'warning'},
  Rejected: {icon: 'alert-circle', tone: 'danger'},
  Suspended: {icon: 'pause-octagon', tone: 'danger'},
  inactiveCity: {icon: 'pause-octagon', tone: 'warning'},
} as const;
