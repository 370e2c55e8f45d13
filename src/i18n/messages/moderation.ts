import { defineMessages } from '../define-messages';

export const moderation = defineMessages({ en: {}, th: {} });
