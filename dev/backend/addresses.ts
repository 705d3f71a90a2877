import firebaseConfig from '../../firebase.json';

/** The `demo-` prefix makes the Firebase CLI run without an account or a cloud project. */
export const PROJECT_ID = 'demo-cirro';
export const LOOPBACK_HOST = '127.0.0.1';

export const EMULATOR_PORTS = {
  auth: firebaseConfig.emulators.auth.port,
  firestore: firebaseConfig.emulators.firestore.port,
  functions: firebaseConfig.emulators.functions.port,
};

/** Port of the browser preview: Metro under `npm run dev`, the static export under `npm test`. */
export const PREVIEW_PORT = 8081;
