import { Body, Controller, Get, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { SkipThrottle } from '@nestjs/throttler';
import { z } from 'zod';
import { Public } from '../src/auth/auth.decorators.js';
import { instantInputSchema } from '../src/common/schemas.js';
import { DevClock } from './dev-clock.js';
import { DevSmsSender, type SentSms } from './dev-sms-sender.js';

const clockStateSchema = z.object({ currentTime: instantInputSchema });

type ClockState = z.infer<typeof clockStateSchema>;

@Public()
@SkipThrottle()
@Controller('dev')
export class DevController {
  constructor(
    private readonly clock: DevClock,
    private readonly smsSender: DevSmsSender,
  ) {}

  @Get('sms')
  listSentMessages(): SentSms[] {
    return this.smsSender.sentMessages;
  }

  @Get('clock')
  getClockState(): ClockState {
    return { currentTime: this.clock.getCurrentTime() };
  }

  @Post('clock')
  @HttpCode(HttpStatus.OK)
  advanceClock(@Body({ schema: clockStateSchema }) { currentTime }: ClockState): ClockState {
    this.clock.advanceTo(currentTime);
    return this.getClockState();
  }
}
