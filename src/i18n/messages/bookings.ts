import { defineMessages } from '../define-messages';

export const bookings = defineMessages({ en: {}, th: {} });
