import { Module } from '@nestjs/common';
import { MessagesModule } from '../messages/messages.module.js';
import { GoogleGrantsService } from './google-grants.service.js';
import { UsersController } from './users.controller.js';
import { UsersRepository } from './users.repository.js';
import { UsersService } from './users.service.js';

@Module({
  imports: [MessagesModule],
  controllers: [UsersController],
  providers: [GoogleGrantsService, UsersRepository, UsersService],
  exports: [GoogleGrantsService, UsersRepository, UsersService],
})
export class UsersModule {}
