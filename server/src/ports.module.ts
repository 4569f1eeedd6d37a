import { type DynamicModule, Module } from '@nestjs/common';
import { GoogleAuthClient } from './auth/google-auth-client.js';
import { SheetStore } from './backup/sheet/sheet-store.js';
import { Clock } from './common/clock.js';
import { Config } from './config/config.js';
import { SmsSender } from './sms/sms-sender.js';

/** The server's interfaces to external systems. Each entry point chooses the implementations. */
export interface Ports {
  clock: Clock;
  googleAuthClient: GoogleAuthClient;
  sheetStore: SheetStore;
  smsSender: SmsSender;
}

/** Makes the configuration and the ports injectable in every module. */
@Module({})
export class PortsModule {
  static register(config: Config, ports: Ports): DynamicModule {
    const providers = [
      { provide: Config, useValue: config },
      { provide: Clock, useValue: ports.clock },
      { provide: GoogleAuthClient, useValue: ports.googleAuthClient },
      { provide: SheetStore, useValue: ports.sheetStore },
      { provide: SmsSender, useValue: ports.smsSender },
    ];
    return { module: PortsModule, global: true, providers, exports: providers };
  }
}
