/** Everything is granted by default. Call `setAccess` and `setPromptAnswers` before the app launches. */
export function createFakeLocation() {
  const access = { foreground: 'granted', background: 'granted', isPrecise: true, isServiceEnabled: true };
  const promptAnswers = { foreground: 'granted', background: 'granted' };
  const listeners = new Set();
  let point = { lat: 57.7045, lng: 11.9652 };
  let hasBackgroundUpdates = false;

  const getPosition = () => ({ ...point, accuracyM: 5, timestampMs: Date.now() });
  const answerPrompt = async (permissionName) => (access[permissionName] = promptAnswers[permissionName]);

  return {
    getAccess: async () => ({ ...access }),
    requestForegroundPermission: jest.fn(() => answerPrompt('foreground')),
    requestBackgroundPermission: jest.fn(() => answerPrompt('background')),
    openServiceSettings: jest.fn(async () => undefined),
    getCurrentPosition: jest.fn(async () => getPosition()),
    watchPosition(listener) {
      listeners.add(listener);
      void Promise.resolve().then(() => listeners.has(listener) && listener(getPosition()));
      return () => listeners.delete(listener);
    },
    defineBackgroundTask: jest.fn(),
    startBackgroundUpdates: jest.fn(async () => void (hasBackgroundUpdates = true)),
    stopBackgroundUpdates: async () => void (hasBackgroundUpdates = false),

    setAccess: (changes) => void Object.assign(access, changes),
    setPromptAnswers: (changes) => void Object.assign(promptAnswers, changes),
    setPosition({ lat, lng }) {
      point = { lat, lng };
      listeners.forEach((listener) => listener(getPosition()));
    },
    hasBackgroundUpdates: () => hasBackgroundUpdates,
  };
}
