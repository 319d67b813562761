// Jest keeps a cache for each project, so iOS and Android would each compile React Native, which
// takes minutes. Their output differs only where a file reads `EXPO_OS`, so the rest is shared.
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const babelJest = require('babel-jest');

exports.createTransformer = (options) => {
  const own = babelJest.createTransformer(options);
  const common = babelJest.createTransformer({
    ...options,
    caller: { ...options.caller, platform: 'ios' },
  });

  function compile(source, file, context) {
    if (source.includes('EXPO_OS')) return own.process(source, file, context);
    const folder = path.join(context.config.cacheDirectory, 'both-platforms');
    const kept = path.join(
      folder,
      common.getCacheKey(source, file, { ...context, configString: '' })
    );
    if (existsSync(kept)) return JSON.parse(readFileSync(kept, 'utf8'));
    const output = common.process(source, file, context);
    // Another worker may be reading it, so it appears in one move.
    mkdirSync(folder, { recursive: true });
    writeFileSync(`${kept}.${process.pid}`, JSON.stringify(output));
    renameSync(`${kept}.${process.pid}`, kept);
    return output;
  }

  return { getCacheKey: own.getCacheKey, process: compile };
};
