/** The files of `src/app`, which Metro lists at build time. */
export const routes = require.context('./app');
