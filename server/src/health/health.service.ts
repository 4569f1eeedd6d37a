import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/errors/api-error.js';
import { Database } from '../database/database.js';
import type { HealthDto } from './health.dto.js';

@Injectable()
export class HealthService {
  constructor(private readonly database: Database) {}

  async checkHealth(): Promise<HealthDto> {
    try {
      await this.database.execute('select 1');
    } catch (cause) {
      throw new ApiError('service_unavailable', 'The database is unreachable', { cause });
    }
    return { status: 'ok' };
  }
}
