export { DisplayNameField, useDisplayNameForm } from './DisplayNameField';
export { useLocaleSync } from './useLocaleSync';
