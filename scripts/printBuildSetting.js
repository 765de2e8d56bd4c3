// Prints one variable of .env for Gradle and Xcode. Usage: node scripts/printBuildSetting.js NAME
const readBuildSettings = require('./readBuildSettings');

process.stdout.write(readBuildSettings()[process.argv[2]] ?? '');
