const NativeEnvironment = require('jest-expo/src/preset/nativeEnvironment');

/** Keeps Node's network API, which jest-expo replaces with stubs, for setup.ts to restore. */
module.exports = class NetworkEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeNetworkApi = { fetch, FormData, URL, URLSearchParams, WebSocket };
  }
};
