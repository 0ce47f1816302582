const babelJest = require('babel-jest');
const { transformSync } = require('esbuild');

/** Plain TypeScript and JSX: the project's own, and these libraries'. */
const PLAIN_LIBRARY =
  /node_modules[\\/](@react-navigation|phosphor-|react-native-(calendars|paper)[\\/]|uuid)/;
/** Worklets and hoisted mocks are the work of Babel's plugins. */
const NEEDS_PLUGIN = /react-native-reanimated|jest\.mock\(/;

function isPlain(source, path) {
  return (!path.includes('node_modules') || PLAIN_LIBRARY.test(path)) && !NEEDS_PLUGIN.test(source);
}

/** Compiling is most of a cold run, so Babel gets only what the much faster esbuild cannot do. */
function createTransformer(babelOptions) {
  const babel = babelJest.createTransformer(babelOptions);
  return {
    getCacheKey: babel.getCacheKey,
    process: (source, path, options) =>
      isPlain(source, path)
        ? transformSync(source, {
            sourcefile: path,
            loader: /\.(tsx?)$/.exec(path)?.[1] ?? 'jsx',
            format: 'cjs',
            jsx: 'automatic',
            sourcemap: true,
          })
        : babel.process(source, path, options),
  };
}

module.exports = { createTransformer };
