export * from './actions';
export { allowConsoleMessage } from '../console-guard';
export { firestoreUsage, getDeliveredCount } from './firestore-usage';
export { injectFault, requestedUrls } from './network';
export { closeApp } from './running-app';
export { openLink, pressHardwareBack, setAppState } from './system-events';
export { createPickedPhoto, createSecureStorage } from './test-doubles';
export * from './test-phone';
export { setPhoneClock } from './timers';
