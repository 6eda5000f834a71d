export const passkeyRoutes = {};
