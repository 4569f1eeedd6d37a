import { Module } from '@nestjs/common';
import { DeliveriesModule } from '../deliveries/deliveries.module.js';
import { DeliverySenderService } from './delivery-sender.service.js';
import { DueMessagesRepository } from './due-messages.repository.js';
import { OccurrenceStarterService } from './occurrence-starter.service.js';
import { ResultRecorderService } from './result-recorder.service.js';
import { SchedulerService } from './scheduler.service.js';
import { SendQueueRepository } from './send-queue.repository.js';
import { SendResultsRepository } from './send-results.repository.js';

@Module({
  imports: [DeliveriesModule],
  providers: [
    DeliverySenderService,
    DueMessagesRepository,
    OccurrenceStarterService,
    ResultRecorderService,
    SchedulerService,
    SendQueueRepository,
    SendResultsRepository,
  ],
})
export class SchedulerModule {}
