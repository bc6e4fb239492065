/** Resolves an imported font or image to `{ uri: <absolute path> }`, which `readTestAssetBytes` reads from disk. */
module.exports = {
  process: (_source, path) => ({ code: `module.exports = ${JSON.stringify({ uri: path })};` }),
};
