import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { splitIntoBatches } from '../database/batches.js';
import type { Transaction } from '../database/database.js';
import type { UserRow } from '../database/schema/users.js';
import { MessageReadRepository } from './message-read.repository.js';
import { MessageWriteRepository } from './message-write.repository.js';
import { moveScheduleToTimeZone } from './schedule-time-zone.js';

@Injectable()
export class MessageTimeZoneService {
  constructor(
    private readonly clock: Clock,
    private readonly readRepository: MessageReadRepository,
    private readonly writeRepository: MessageWriteRepository,
  ) {}

  /** `user` is the row that `transaction` has locked, with the previous `timeZone`. */
  async moveRepeatsToTimeZone(
    transaction: Transaction,
    user: UserRow,
    newTimeZone: string,
  ): Promise<void> {
    const { id: userId, timeZone } = user;
    if (newTimeZone === timeZone) return;

    const currentTime = this.clock.getCurrentTime();
    const repeats = await this.readRepository.listRunningRepeats(transaction, userId);
    // Computing one batch at a time lets other users' sends run between the batches.
    for (const batch of splitIntoBatches(repeats)) {
      const movedRepeats = batch.map((message) => ({
        id: message.id,
        ...moveScheduleToTimeZone({ ...message, timeZone }, newTimeZone, currentTime),
      }));
      await this.writeRepository.updateRunTimes(transaction, userId, movedRepeats);
    }
  }
}
