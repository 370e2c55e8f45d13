import { defineMessages } from '../define-messages';

export const pay = defineMessages({ en: {}, th: {} });
