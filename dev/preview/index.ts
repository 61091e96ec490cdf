// First, because socket.io keeps the WebSocket class that exists when it is imported.
import './phone/installAirplaneMode';
import './shared/base.css';
import {registerRootComponent} from 'expo';
import {startPhone} from './phone/startPhone';
import {startClockSync} from './shared/clockSync';
import {installFonts} from './shared/installFonts';
import {launchOptions, windowPhoneId} from './shared/launchOptions';
import Workbench from './workbench/Workbench';

async function startPreview(): Promise<void> {
  installFonts();
  if (launchOptions.syncClock) {
    await startClockSync();
  }
  if (windowPhoneId) {
    await startPhone(windowPhoneId);
  } else {
    registerRootComponent(Workbench);
  }
}

void startPreview();
