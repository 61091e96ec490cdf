import {MAX_CODE_MEGABYTES} from './bundleLimits';
import {inspectBundles} from './inspectBundles';

for (const bundle of await inspectBundles()) {
  const {platform, codeMegabytes, moduleCount, assetMegabytes, fonts} = bundle;
  console.log(
    `${platform}: ${codeMegabytes.toFixed(2)} MB of JavaScript in ${moduleCount} modules, ` +
      `${assetMegabytes.toFixed(2)} MB of assets with ${fonts.join(', ')}`,
  );
  if (codeMegabytes > MAX_CODE_MEGABYTES) {
    console.error(`The ${platform} bundle exceeds ${MAX_CODE_MEGABYTES} MB`);
    process.exitCode = 1;
  }
  for (const name of [...bundle.forbiddenSources, ...bundle.unusedFonts]) {
    console.error(`The ${platform} bundle must not contain ${name}`);
    process.exitCode = 1;
  }
}
