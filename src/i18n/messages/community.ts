import { defineMessages } from '../define-messages';

export const community = defineMessages({ en: {}, th: {} });
