const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** Android caps AsyncStorage at 6 MB. A restore holds the old data and the new at once, so it needs far more. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (mod) => {
    const others = mod.modResults.filter((entry) => entry.key !== KEY);
    mod.modResults = [...others, { type: 'property', key: KEY, value: String(megabytes) }];
    return mod;
  });
