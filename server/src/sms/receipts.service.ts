import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { Database } from '../database/database.js';
import type { ReceiptStatus } from '../database/schema/deliveries.js';
import { DeliveriesRepository } from '../deliveries/deliveries.repository.js';
import { DeliveriesService } from '../deliveries/deliveries.service.js';
import { applyReceipt } from '../deliveries/delivery-transitions.js';

interface Receipt {
  /** The third argument of the `SmsSender.send` call that the receipt reports on. */
  reference: string;
  status: ReceiptStatus;
}

@Injectable()
export class ReceiptsService {
  constructor(
    private readonly database: Database,
    private readonly deliveriesRepository: DeliveriesRepository,
    private readonly deliveriesService: DeliveriesService,
    private readonly clock: Clock,
  ) {}

  /** Idempotent. Ignores a receipt for an earlier attempt or for a deleted message. */
  async recordReceipt({ reference, status }: Receipt): Promise<void> {
    await this.database.transaction(async (transaction) => {
      await this.deliveriesRepository.lockUserByReference(transaction, reference);
      const [delivery] = await this.deliveriesRepository.findAttempts(transaction, [reference]);
      const updated = delivery && applyReceipt(delivery, status, this.clock.getCurrentTime());
      if (!updated) return;

      await this.deliveriesRepository.updateAttempts(transaction, [updated]);
      await this.deliveriesService.refreshDerivedState(transaction, [updated]);
    });
  }
}
