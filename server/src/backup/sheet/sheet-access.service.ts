import { Injectable } from '@nestjs/common';
import { ApiError } from '../../common/errors/api-error.js';
import { GoogleGrantsService } from '../../users/google-grants.service.js';
import { type SheetClient, SheetStore } from './sheet-store.js';

@Injectable()
export class SheetAccessService {
  constructor(
    private readonly grantsService: GoogleGrantsService,
    private readonly sheetStore: SheetStore,
  ) {}

  /** Runs `runTask` with the user's Google grant, and discards the grant if Google refuses it. */
  async runWithClient<Result>(
    userId: string,
    runTask: (sheetClient: SheetClient) => Promise<Result>,
  ): Promise<Result> {
    const refreshToken = await this.grantsService.getRefreshToken(userId);
    try {
      return await runTask(this.sheetStore.createClient({ userId, refreshToken }));
    } catch (error) {
      if (error instanceof ApiError && error.code === 'reauth_required') {
        await this.grantsService.clearRefreshToken(userId);
      }
      throw error;
    }
  }
}
