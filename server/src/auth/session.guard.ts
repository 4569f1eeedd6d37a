import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../common/errors/api-error.js';
import { IS_PUBLIC_KEY } from './auth.decorators.js';
import { SessionsService } from './sessions.service.js';

@Injectable()
export class SessionGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessionsService: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const targets = [context.getHandler(), context.getClass()];
    if (this.reflector.getAllAndOverride<boolean | undefined>(IS_PUBLIC_KEY, targets)) {
      return true;
    }
    const request = context.switchToHttp().getRequest<FastifyRequest>();
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    request.session = token ? await this.sessionsService.resumeSession(token) : undefined;
    if (!request.session) {
      throw new ApiError('unauthenticated', 'The bearer token is missing, expired or revoked');
    }
    return true;
  }
}
