/** The `demo-` prefix keeps the Firebase CLI and SDKs away from every real Google service. */
export const PROJECT_ID = 'demo-saltchuck';

export const LOOPBACK_HOST = '127.0.0.1';

/** The three emulator ports are also in `firebase.json`. */
export const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  standIns: 4100,
  smtp: 2525,
  expo: 8081,
} as const;

export const FUNCTIONS_URL = `http://${LOOPBACK_HOST}:${PORTS.functions}/${PROJECT_ID}/us-central1`;
export const STAND_INS_URL = `http://${LOOPBACK_HOST}:${PORTS.standIns}`;
