import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';

/**
 * A separate connection pool, so that requests which exhaust theirs cannot delay a text. It opens
 * at most five connections: one for polling and one per scheduler step.
 */
@Injectable()
export class SchedulerDatabase extends Database {}
