import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { DeliveriesRepository } from '../deliveries/deliveries.repository.js';
import { DeliveriesService } from '../deliveries/deliveries.service.js';
import { SchedulerDatabase } from './scheduler-database.js';
import { StaleDeliveriesRepository } from './stale-deliveries.repository.js';

const BATCH_SIZE = 500;

@Injectable()
export class StaleDeliveriesService {
  constructor(
    private readonly database: SchedulerDatabase,
    private readonly repository: StaleDeliveriesRepository,
    private readonly deliveriesRepository: DeliveriesRepository,
    private readonly deliveriesService: DeliveriesService,
    private readonly clock: Clock,
  ) {}

  /** Fails deliveries whose lease or send window has expired. */
  failStaleDeliveries(): Promise<void> {
    return this.database.transaction(async (transaction) => {
      const currentTime = this.clock.getCurrentTime();
      const userIds = await this.repository.lockUsersWithStaleDeliveries(
        transaction,
        currentTime,
        BATCH_SIZE,
      );
      if (userIds.length === 0) return;

      const keys = await this.repository.failStaleDeliveries(transaction, userIds, currentTime);
      await this.deliveriesService.refreshMessageStates(transaction, keys);
      await this.deliveriesRepository.refreshNextDueAt(transaction, userIds);
    });
  }
}
