declare const process: { env: { QRPAY_SERVER_URL?: string } };

/** Fixed when the app is built. Without it, a debug build talks to the local sandbox. */
export const serverUrl: string = process.env.QRPAY_SERVER_URL ?? 'http://localhost:3000';
