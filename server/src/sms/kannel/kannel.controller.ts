import { Body, Controller, Get, Headers, HttpCode, HttpStatus, Post, Query } from '@nestjs/common';
import { SkipThrottle } from '@nestjs/throttler';
import { Public } from '../../auth/auth.decorators.js';
import { ApiError } from '../../common/errors/api-error.js';
import { InboundTextsService } from '../inbound-texts.service.js';
import { ReceiptsService } from '../receipts.service.js';
import { isSameSecret, signReference } from './callback-signature.js';
import { KannelSettings } from './kannel-settings.js';
import {
  type InboundQuery,
  inboundQuerySchema,
  inboundTextSchema,
  type ReceiptQuery,
  receiptQuerySchema,
} from './kannel.dto.js';

/** Kannel's callbacks. Each answers exactly 200, because Kannel retries on 201 and 204. */
@Public()
@SkipThrottle()
@Controller('kannel')
export class KannelController {
  constructor(
    private readonly inboundTextsService: InboundTextsService,
    private readonly receiptsService: ReceiptsService,
    private readonly settings: KannelSettings,
  ) {}

  @Get('receipts')
  async recordReceipt(
    @Query({ schema: receiptQuerySchema }) { reference, signature, status }: ReceiptQuery,
  ): Promise<void> {
    if (!isSameSecret(signature, signReference(reference, this.settings.callbackSecret))) {
      throw new ApiError('invalid_signature', 'signature does not match reference');
    }
    await this.receiptsService.recordReceipt({ reference, status });
  }

  @Post('inbound')
  @HttpCode(HttpStatus.OK)
  async receiveText(
    @Query({ schema: inboundQuerySchema }) { secret }: InboundQuery,
    @Headers('x-kannel-from') from: unknown,
    @Body() text: unknown,
  ): Promise<void> {
    if (!isSameSecret(secret, this.settings.callbackSecret)) {
      throw new ApiError('invalid_signature', 'secret does not match KANNEL_CALLBACK_SECRET');
    }
    // Other inbound content cannot be an opt-out, and refusing it would only make Kannel retry.
    const { data: inboundText } = inboundTextSchema.safeParse({ from, text });
    if (inboundText) {
      await this.inboundTextsService.receiveText(inboundText);
    }
  }
}
