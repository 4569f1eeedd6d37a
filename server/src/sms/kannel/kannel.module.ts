import { type DynamicModule, Module } from '@nestjs/common';
import { SmsModule } from '../sms.module.js';
import { KannelSettings } from './kannel-settings.js';
import { KannelController } from './kannel.controller.js';

@Module({ imports: [SmsModule], controllers: [KannelController] })
export class KannelModule {
  static register(settings: KannelSettings): DynamicModule {
    return { module: KannelModule, providers: [{ provide: KannelSettings, useValue: settings }] };
  }
}
