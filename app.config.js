/** Extends app.json. A development build (APP_VARIANT=development) needs INTERNET to reach Metro. */
module.exports = function configureApp({ config }) {
  if (process.env.APP_VARIANT !== 'development') {
    return config;
  }
  return { ...config, android: { ...config.android, blockedPermissions: [] } };
};
