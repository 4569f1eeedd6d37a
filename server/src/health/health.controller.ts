import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { SkipThrottle } from '@nestjs/throttler';
import { Public } from '../auth/auth.decorators.js';
import { type HealthDto, healthSchema } from './health.dto.js';
import { HealthService } from './health.service.js';

@Public()
@SkipThrottle()
@Controller('health')
export class HealthController {
  constructor(private readonly healthService: HealthService) {}

  @Get()
  @ApiOkResponse({ standardSchema: healthSchema })
  checkHealth(): Promise<HealthDto> {
    return this.healthService.checkHealth();
  }
}
