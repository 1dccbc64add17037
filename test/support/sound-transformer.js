const { basename } = require('node:path');

/** Resolves a required sound file to its file name, so that tests can tell clips apart. */
module.exports = {
  process: (_source, filePath) => ({
    code: `module.exports = ${JSON.stringify(basename(filePath))};`,
  }),
};
