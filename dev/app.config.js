const { expo } = require('../app.json');

/** Rebases every path in the root's config, which is one directory above this project. */
function rebasePath(_key, value) {
  return typeof value === 'string' && value.startsWith('./') ? `.${value}` : value;
}

module.exports = {
  ...JSON.parse(JSON.stringify(expo), rebasePath),
  platforms: [...expo.platforms, 'web'],
  web: { output: 'single', favicon: '../assets/icon.png' },
};
