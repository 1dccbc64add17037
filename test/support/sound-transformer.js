const { basename, dirname } = require('node:path');

/** Resolves a required sound to "<directory>/<file name>", so that tests can tell clips apart. */
module.exports = {
  process: (_source, filePath) => ({
    code: `module.exports = '${basename(dirname(filePath))}/${basename(filePath)}';`,
  }),
};
