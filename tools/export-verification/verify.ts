import { findBundleErrors, MEGABYTE } from './bundle-contents';
import { exportNativeBundles } from './native-export';
import { findPermissionErrors } from './permissions';

// Lite follows full, because that order exposes a bundler cache shared between the editions.
const bundles = [...exportNativeBundles('full'), ...exportNativeBundles('lite')];

const formatMegabytes = (byteCount: number) => `${(byteCount / MEGABYTE).toFixed(1)} MB`;
for (const { edition, platform, bytecode, totalByteCount } of bundles) {
  const sizes = `bytecode ${formatMegabytes(bytecode.length)}, with assets ${formatMegabytes(totalByteCount)}`;
  console.log(`${edition} ${platform}: ${sizes}`);
}

const errors = [...bundles.flatMap(findBundleErrors), ...findPermissionErrors()];
for (const error of errors) console.error(error);
process.exitCode = errors.length > 0 ? 1 : 0;
