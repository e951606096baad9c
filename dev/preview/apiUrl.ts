/** The end-to-end tests serve the preview from the API's own origin. */
export const API_URL = process.env.EXPO_PUBLIC_API_URL ?? window.location.origin;
