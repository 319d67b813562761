// Relative addresses let the web build play under any subpath, and as the plug-in's panel. A phone
// build must not get them: Android would look for its fonts and pictures under the wrong names.
export default ({ config }) =>
  process.env.TWINLAYER_WEB_EXPORT ? { ...config, experiments: { baseUrl: '.' } } : config;
