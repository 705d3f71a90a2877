import { appLockStore } from '../appLock';
import { appointmentNoteStore } from '../appointmentNote';
import { habitImportStore } from '../dataImport';
import { exportStatusStore } from '../exportStatus';

export const dataCollections = [
  appLockStore,
  exportStatusStore,
  appointmentNoteStore,
  habitImportStore,
];
