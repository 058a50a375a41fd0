const { existsSync } = require('node:fs');
const { join } = require('node:path');

const find = (name) => (existsSync(join(__dirname, '..', name)) ? `./${name}` : undefined);
const android = find('google-services.json');
const ios = find('GoogleService-Info.plist');

/** The owner's Firebase files. With neither, Firebase is left out of the build. */
exports.firebase = android || ios ? { android, ios } : undefined;
