export { DisplayNameField, useDisplayNameForm } from './DisplayNameField';
