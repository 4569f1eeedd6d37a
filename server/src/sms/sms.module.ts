import { Module } from '@nestjs/common';
import { DeliveriesModule } from '../deliveries/deliveries.module.js';
import { InboundTextsService } from './inbound-texts.service.js';
import { OptOutsRepository } from './opt-outs.repository.js';
import { ReceiptsService } from './receipts.service.js';

@Module({
  imports: [DeliveriesModule],
  providers: [InboundTextsService, OptOutsRepository, ReceiptsService],
  exports: [InboundTextsService, ReceiptsService],
})
export class SmsModule {}
