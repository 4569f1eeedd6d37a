import { Module } from '@nestjs/common';
import { MessagesModule } from '../messages/messages.module.js';
import { GroupMessagesController } from './group-messages.controller.js';
import { GroupMessagesService } from './group-messages.service.js';
import { GroupsController } from './groups.controller.js';
import { GroupsRepository } from './groups.repository.js';
import { GroupsService } from './groups.service.js';

@Module({
  imports: [MessagesModule],
  controllers: [GroupsController, GroupMessagesController],
  providers: [GroupMessagesService, GroupsRepository, GroupsService],
  exports: [GroupsRepository],
})
export class GroupsModule {}
