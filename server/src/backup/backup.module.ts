import { Module } from '@nestjs/common';
import { GroupsModule } from '../groups/groups.module.js';
import { MessagesModule } from '../messages/messages.module.js';
import { TemplatesModule } from '../templates/templates.module.js';
import { UsersModule } from '../users/users.module.js';
import { AccountRecordsRepository } from './account-records.repository.js';
import { BackupController } from './backup.controller.js';
import { BackupService } from './backup.service.js';
import { RestoreWriterService } from './restore-writer.service.js';
import { RestoreController } from './restore.controller.js';
import { RestoreService } from './restore.service.js';
import { BackupLeasesRepository } from './runs/backup-leases.repository.js';
import { BackupLeasesService } from './runs/backup-leases.service.js';
import { BackupRunsRepository } from './runs/backup-runs.repository.js';
import { BackupRunsService } from './runs/backup-runs.service.js';
import { SheetAccessService } from './sheet/sheet-access.service.js';

@Module({
  imports: [GroupsModule, MessagesModule, TemplatesModule, UsersModule],
  controllers: [BackupController, RestoreController],
  providers: [
    AccountRecordsRepository,
    BackupLeasesRepository,
    BackupLeasesService,
    BackupRunsRepository,
    BackupRunsService,
    BackupService,
    RestoreService,
    RestoreWriterService,
    SheetAccessService,
  ],
})
export class BackupModule {}
