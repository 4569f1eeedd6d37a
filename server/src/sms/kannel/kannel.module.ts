import { type DynamicModule, Module, type OnModuleInit } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { FastifyAdapter } from '@nestjs/platform-fastify';
import { SmsModule } from '../sms.module.js';
import { KannelSettings } from './kannel-settings.js';
import { KannelController } from './kannel.controller.js';

@Module({ imports: [SmsModule], controllers: [KannelController] })
export class KannelModule implements OnModuleInit {
  static register(settings: KannelSettings): DynamicModule {
    return { module: KannelModule, providers: [{ provide: KannelSettings, useValue: settings }] };
  }

  constructor(private readonly adapterHost: HttpAdapterHost<FastifyAdapter>) {}

  /** Kannel forwards a binary SMS with this content type, and would retry a 4xx for hours. */
  onModuleInit(): void {
    this.adapterHost.httpAdapter
      .getInstance()
      .addContentTypeParser('application/octet-stream', (_request, _payload, done) => done(null));
  }
}
