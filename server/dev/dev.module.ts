import { type DynamicModule, Logger, Module, type OnModuleInit } from '@nestjs/common';
import { Database } from '../src/database/database.js';
import { ReceiptsService } from '../src/sms/receipts.service.js';
import { SmsModule } from '../src/sms/sms.module.js';
import { DevClock } from './dev-clock.js';
import { DevSmsSender } from './dev-sms-sender.js';
import { DevController } from './dev.controller.js';
import { resetFutureSendDelays } from './reset-send-delays.js';

@Module({ imports: [SmsModule], controllers: [DevController] })
export class DevModule implements OnModuleInit {
  private readonly logger = new Logger(DevModule.name);

  static register(clock: DevClock, smsSender: DevSmsSender): DynamicModule {
    return {
      module: DevModule,
      providers: [
        { provide: DevClock, useValue: clock },
        { provide: DevSmsSender, useValue: smsSender },
      ],
    };
  }

  constructor(
    private readonly clock: DevClock,
    private readonly database: Database,
    private readonly receiptsService: ReceiptsService,
    private readonly smsSender: DevSmsSender,
  ) {}

  async onModuleInit(): Promise<void> {
    await resetFutureSendDelays(this.database, this.clock.getCurrentTime());
    this.smsSender.on('delivered', (reference) => {
      this.receiptsService
        .recordReceipt({ reference, status: 'delivered' })
        .catch((error: unknown) => this.logger.error('Recording the receipt failed', error));
    });
  }
}
