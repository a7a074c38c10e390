/** Returns the ports of a stack. Stacks with different offsets run side by side. */
function getPorts(offset = 0) {
  return {
    api: 8000 + offset,
    upstream: 8001 + offset,
    metro: 8081 + offset,
    preview: 8082 + offset,
  };
}

module.exports = { getPorts };
