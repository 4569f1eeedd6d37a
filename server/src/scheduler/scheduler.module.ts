import { Module } from '@nestjs/common';
import { DeliveriesModule } from '../deliveries/deliveries.module.js';
import { DeliverySenderService } from './delivery-sender.service.js';
import { DueMessagesRepository } from './due-messages.repository.js';
import { OccurrenceStarterService } from './occurrence-starter.service.js';
import { ResultRecorderService } from './result-recorder.service.js';
import { SchedulerDatabase } from './scheduler-database.js';
import { SchedulerService } from './scheduler.service.js';
import { SendQueueRepository } from './send-queue.repository.js';
import { SendResultsRepository } from './send-results.repository.js';
import { StaleDeliveriesRepository } from './stale-deliveries.repository.js';
import { StaleDeliveriesService } from './stale-deliveries.service.js';

@Module({
  imports: [DeliveriesModule],
  providers: [
    DeliverySenderService,
    DueMessagesRepository,
    OccurrenceStarterService,
    ResultRecorderService,
    SchedulerDatabase,
    SchedulerService,
    SendQueueRepository,
    SendResultsRepository,
    StaleDeliveriesRepository,
    StaleDeliveriesService,
  ],
})
export class SchedulerModule {}
