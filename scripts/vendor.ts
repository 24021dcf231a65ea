/** Files that a library would otherwise fetch from a CDN: the name under `/vendor/`, and the path in `node_modules`. */
export const vendorFiles: Record<string, string> = {};
