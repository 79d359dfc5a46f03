// A Metro asset plugin. Several static hosts leave any folder named node_modules out of an upload.
module.exports = (asset) => ({
  ...asset,
  httpServerLocation: asset.httpServerLocation.replaceAll('node_modules', 'packages'),
});
