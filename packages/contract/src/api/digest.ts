export const digestRoutes = {};
