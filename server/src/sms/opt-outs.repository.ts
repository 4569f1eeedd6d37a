import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { optOuts } from '../database/schema/opt-outs.js';

@Injectable()
export class OptOutsRepository {
  constructor(private readonly database: Database) {}

  async insertOptOut(phoneE164: string, createdAt: Date): Promise<void> {
    await this.database.insert(optOuts).values({ phoneE164, createdAt }).onConflictDoNothing();
  }

  async deleteOptOut(phoneE164: string): Promise<void> {
    await this.database.delete(optOuts).where(eq(optOuts.phoneE164, phoneE164));
  }
}
