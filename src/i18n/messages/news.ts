import { defineMessages } from '../define-messages';

export const news = defineMessages({ en: {}, th: {} });
