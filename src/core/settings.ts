declare const process: { env: { QRPAY_SERVER_URL?: string } };

const localSandbox = 'http://localhost:3000';

/** Fixed when the app is built. Without it, a debug build talks to the local sandbox. */
export const serverUrl: string = (process.env.QRPAY_SERVER_URL || localSandbox).replace(/\/$/, '');
