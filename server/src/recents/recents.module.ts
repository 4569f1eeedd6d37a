import { Module } from '@nestjs/common';
import { RecentsController } from './recents.controller.js';
import { RecentsRepository } from './recents.repository.js';
import { RecentsService } from './recents.service.js';

@Module({
  controllers: [RecentsController],
  providers: [RecentsRepository, RecentsService],
  exports: [RecentsService],
})
export class RecentsModule {}
