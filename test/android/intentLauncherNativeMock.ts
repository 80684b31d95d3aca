// Import this file before anything that imports expo-intent-launcher.
export const startActivity = jest.fn();

Object.assign(globalThis.expo.modules, {
  ExpoIntentLauncher: { startActivity },
});
