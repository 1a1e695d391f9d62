const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_NAME = 'network_security_config';

const RELEASE_POLICY = `<network-security-config>
  <base-config cleartextTrafficPermitted="false" />
  <domain-config cleartextTrafficPermitted="true">
    <domain includeSubdomains="false">localhost</domain>
    <domain includeSubdomains="false">127.0.0.1</domain>
  </domain-config>
</network-security-config>
`;

/** A debug build loads its bundle from Metro over the local network. */
const DEBUG_POLICY = `<network-security-config>
  <base-config cleartextTrafficPermitted="true" />
</network-security-config>
`;

const POLICY_BY_SOURCE_SET = {
  main: RELEASE_POLICY,
  debug: DEBUG_POLICY,
  debugOptimized: DEBUG_POLICY,
};

function writePolicies(config) {
  const sourceRoot = path.join(config.modRequest.platformProjectRoot, 'app', 'src');
  for (const [sourceSet, policy] of Object.entries(POLICY_BY_SOURCE_SET)) {
    const directory = path.join(sourceRoot, sourceSet, 'res', 'xml');
    mkdirSync(directory, { recursive: true });
    writeFileSync(path.join(directory, `${RESOURCE_NAME}.xml`), policy);
  }
  return config;
}

function addPolicyToManifest(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:networkSecurityConfig'] = `@xml/${RESOURCE_NAME}`;
  return config;
}

/** Allows plain HTTP on Android only to loopback, where Preview serves a forwarded port. */
module.exports = function withLoopbackCleartext(config) {
  return withAndroidManifest(
    withDangerousMod(config, ['android', writePolicies]),
    addPolicyToManifest,
  );
};
