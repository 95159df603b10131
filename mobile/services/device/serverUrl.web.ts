export const serverUrl: typeof import('./serverUrl').serverUrl = () => window.location.origin
