/** The files of `app/`, gathered by Metro. */
export const routes = require.context('../app');
