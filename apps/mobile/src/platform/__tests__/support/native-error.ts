/** What a native module's `reject(code, message)` becomes in JavaScript. */
export const nativeError = (code: string, message: string) =>
  Object.assign(new Error(message), { code });

/** NativeEventEmitter wants these of every module that sends events. */
export const emitting = { addListener() {}, removeListeners() {} };
