import { Module } from '@nestjs/common';
import { GoogleGrantsService } from './google-grants.service.js';
import { UsersController } from './users.controller.js';
import { UsersRepository } from './users.repository.js';
import { UsersService } from './users.service.js';

@Module({
  controllers: [UsersController],
  providers: [GoogleGrantsService, UsersRepository, UsersService],
  exports: [GoogleGrantsService, UsersService],
})
export class UsersModule {}
