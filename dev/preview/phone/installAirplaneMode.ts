import type {Network} from '@kushalam/frontend/device/Device';
import {launchOptions, windowPhoneId} from '../shared/launchOptions';
import {createPhoneSettings} from '../shared/settings';
import {createNetwork} from './network';

function isApiUrl(url: string | URL): boolean {
  const {host, pathname} = new URL(url, window.location.href);
  return (
    host === new URL(launchOptions.api).host && !pathname.startsWith('/dev/')
  );
}

/** Fails the app's requests, sockets and calls, new or in flight, while `network` is offline. */
function installAirplaneMode(network: Network): void {
  function disconnectWhenOffline(
    connection: EventTarget,
    endEvent: string,
    disconnect: () => void,
  ): void {
    const unsubscribe = network.subscribe(isOnline => {
      if (!isOnline) {
        disconnect();
      }
    });
    connection.addEventListener(endEvent, unsubscribe);
  }

  window.XMLHttpRequest = class extends XMLHttpRequest {
    private isApiRequest = false;

    override open(method: string, url: string | URL): void {
      this.isApiRequest = isApiUrl(url);
      super.open(method, url);
    }

    override send(body?: XMLHttpRequestBodyInit | null): void {
      if (!this.isApiRequest) {
        super.send(body);
      } else if (network.isOnline()) {
        disconnectWhenOffline(this, 'loadend', () => this.abort());
        super.send(body);
      } else {
        setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
      }
    }
  };

  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      if (!isApiUrl(url)) {
        return;
      }
      if (network.isOnline()) {
        disconnectWhenOffline(this, 'close', () => this.close());
      } else {
        this.close();
      }
    }
  };

  window.RTCPeerConnection = class extends RTCPeerConnection {
    private readonly unsubscribe = network.subscribe(isOnline => {
      if (!isOnline) {
        this.close();
      }
    });

    override close(): void {
      this.unsubscribe();
      super.close();
    }
  };
}

if (windowPhoneId) {
  installAirplaneMode(createNetwork(createPhoneSettings(windowPhoneId)));
}
