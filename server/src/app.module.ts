import { type DynamicModule, Module } from '@nestjs/common';
import { APP_FILTER, APP_GUARD, APP_PIPE } from '@nestjs/core';
import { ThrottlerGuard } from '@nestjs/throttler';
import { AuthModule } from './auth/auth.module.js';
import { SessionGuard } from './auth/session.guard.js';
import { BackupModule } from './backup/backup.module.js';
import { ApiExceptionFilter } from './common/errors/api-exception.filter.js';
import { RateLimitModule } from './common/rate-limit.module.js';
import { ZodValidationPipe } from './common/zod-validation.pipe.js';
import type { Config } from './config/config.js';
import { DatabaseModule } from './database/database.module.js';
import { DeliveriesModule } from './deliveries/deliveries.module.js';
import { GroupsModule } from './groups/groups.module.js';
import { HealthModule } from './health/health.module.js';
import { MessagesModule } from './messages/messages.module.js';
import { type Ports, PortsModule } from './ports.module.js';
import { SchedulerModule } from './scheduler/scheduler.module.js';
import { SmsModule } from './sms/sms.module.js';
import { TemplatesModule } from './templates/templates.module.js';

@Module({
  imports: [
    DatabaseModule,
    RateLimitModule,
    AuthModule,
    BackupModule,
    HealthModule,
    MessagesModule,
    GroupsModule,
    TemplatesModule,
    DeliveriesModule,
    SchedulerModule,
    SmsModule,
  ],
  providers: [
    { provide: APP_FILTER, useClass: ApiExceptionFilter },
    { provide: APP_PIPE, useClass: ZodValidationPipe },
    { provide: APP_GUARD, useClass: SessionGuard },
    // Guards run in order, and the rate limit depends on the session.
    { provide: APP_GUARD, useClass: ThrottlerGuard },
  ],
})
export class AppModule {
  /** `entryModules` are the modules that only one entry point has, such as a gateway's callbacks. */
  static register(config: Config, ports: Ports, entryModules: DynamicModule[] = []): DynamicModule {
    return { module: AppModule, imports: [PortsModule.register(config, ports), ...entryModules] };
  }
}
