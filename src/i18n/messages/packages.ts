import { defineMessages } from '../define-messages';

export const packages = defineMessages({ en: {}, th: {} });
