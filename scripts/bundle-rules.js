const path = require('node:path');

const MAX_BYTECODE_BYTES = 4_500_000;
const FORBIDDEN_DIRECTORIES = ['dev', 'test'];
const ENTRY_FILE = 'index.js';

/**
 * Returns one message per rule that a release bundle violates. `modulePaths`
 * are relative to the project root.
 */
function findViolations({ modulePaths, bytecodeBytes }) {
  const violations = modulePaths
    .filter(modulePath =>
      FORBIDDEN_DIRECTORIES.includes(modulePath.split(path.sep)[0]),
    )
    .map(modulePath => `The bundle contains ${modulePath}.`);
  // Guards the rule above against a change in the source map's path format.
  if (!modulePaths.includes(ENTRY_FILE)) {
    violations.push(`modulePaths does not include ${ENTRY_FILE}.`);
  }
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    violations.push(
      `The bytecode is ${bytecodeBytes} bytes. The limit is ${MAX_BYTECODE_BYTES}.`,
    );
  }
  return violations;
}

module.exports = { ENTRY_FILE, findViolations };
