import { Module } from '@nestjs/common';
import { DeliveriesRepository } from './deliveries.repository.js';
import { DeliveriesService } from './deliveries.service.js';
import { MessageStatesRepository } from './message-states.repository.js';
import { OccurrencesController } from './occurrences.controller.js';
import { OccurrencesRepository } from './occurrences.repository.js';
import { OccurrencesService } from './occurrences.service.js';

@Module({
  controllers: [OccurrencesController],
  providers: [
    DeliveriesRepository,
    DeliveriesService,
    MessageStatesRepository,
    OccurrencesRepository,
    OccurrencesService,
  ],
  exports: [DeliveriesRepository, DeliveriesService],
})
export class DeliveriesModule {}
