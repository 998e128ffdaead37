const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

module.exports = defineConfig([globalIgnores(['**/dist']), expoConfig, prettierConfig]);
