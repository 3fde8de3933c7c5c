/** Adds to app.json the domain whose passkeys iOS lets the app use. */
module.exports = ({ config }) => {
  const passkeyDomain = process.env.PASSKEY_DOMAIN;
  if (!passkeyDomain) return config;
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`webcredentials:${passkeyDomain}`] },
  };
};
