import { defineMessages } from '../define-messages';

export const notifications = defineMessages({ en: {}, th: {} });
