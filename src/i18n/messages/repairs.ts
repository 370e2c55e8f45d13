import { defineMessages } from '../define-messages';

export const repairs = defineMessages({ en: {}, th: {} });
