/** `name` is an Android drawable resource. Android draws its alpha channel in `color`. */
export const NOTIFICATION_ICON = { name: 'ic_notification', color: '#0a7f57' };
