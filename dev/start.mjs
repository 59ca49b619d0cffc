// Plain JavaScript, so that an older Node reaches the version check.
const REQUIRED_NODE_MAJOR = "24";

if (process.versions.node.split(".")[0] !== REQUIRED_NODE_MAJOR) {
  console.error(
    `Node ${REQUIRED_NODE_MAJOR} is required, got ${process.version}: put it first on PATH`,
  );
  process.exit(1);
}

await import("./runServices.mts");
