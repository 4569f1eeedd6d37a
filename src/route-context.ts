/** In its own module because only Metro implements `require.context`. */
export const routeContext = require.context('./app');
