import { defineMessages } from '../define-messages';

export const vehicles = defineMessages({ en: {}, th: {} });
