import { Module } from '@nestjs/common';
import { DeliveriesModule } from '../deliveries/deliveries.module.js';
import { RecentsModule } from '../recents/recents.module.js';
import { MessageActionsService } from './message-actions.service.js';
import { MessageEditService } from './message-edit.service.js';
import { MessageQueryService } from './message-query.service.js';
import { MessageReadRepository } from './message-read.repository.js';
import { MessageTimeZoneService } from './message-time-zone.service.js';
import { MessageWriteRepository } from './message-write.repository.js';
import { MessagesController } from './messages.controller.js';

@Module({
  imports: [DeliveriesModule, RecentsModule],
  controllers: [MessagesController],
  providers: [
    MessageActionsService,
    MessageEditService,
    MessageQueryService,
    MessageReadRepository,
    MessageTimeZoneService,
    MessageWriteRepository,
  ],
  exports: [MessageReadRepository, MessageTimeZoneService, MessageWriteRepository],
})
export class MessagesModule {}
