import { buildReleaseBundle, PLATFORMS } from './releaseBundle';

for (const platform of PLATFORMS) {
  const { bytecodeBytes } = buildReleaseBundle(platform);
  console.log(`${platform}: ${(bytecodeBytes / 1e6).toFixed(2)} MB of Hermes bytecode`);
}
