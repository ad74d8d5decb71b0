// These packages offer phones only ES modules or browser code, so tests take their Node builds.
const NODE_BUILDS = /^(axios|lucide-react-native)/;

module.exports = function resolve(request, options) {
  if (NODE_BUILDS.test(request)) {
    return options.defaultResolver(request, {
      ...options,
      conditions: ['node', 'require'],
    });
  }
  const inWorklets =
    request.includes('react-native-worklets') ||
    options.basedir.includes('react-native-worklets');
  const extensions = inWorklets
    ? options.extensions?.filter((ending) => !ending.includes('native'))
    : options.extensions;
  return options.defaultResolver(request, { ...options, extensions });
};
