import which from 'which';

const CANDIDATES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium(): string {
  const {CHROMIUM_PATH} = process.env;
  const candidates = CHROMIUM_PATH ? [CHROMIUM_PATH] : CANDIDATES;
  for (const candidate of candidates) {
    const executablePath = which.sync(candidate, {nothrow: true});
    if (executablePath) {
      return executablePath;
    }
  }
  throw new Error(
    `Chromium was not found as ${candidates.join(', ')}. Set CHROMIUM_PATH to its executable.`,
  );
}
