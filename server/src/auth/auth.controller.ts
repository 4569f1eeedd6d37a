import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { CurrentSession, Public } from './auth.decorators.js';
import {
  type GoogleSignInRequest,
  googleSignInRequestSchema,
  type SessionDto,
  sessionSchema,
} from './auth.dto.js';
import { AuthService } from './auth.service.js';
import type { Session } from './sessions.repository.js';
import { SessionsService } from './sessions.service.js';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly authService: AuthService,
    private readonly sessionsService: SessionsService,
  ) {}

  @Public()
  @Post('google')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: sessionSchema })
  signInWithGoogle(
    @Body({ schema: googleSignInRequestSchema }) request: GoogleSignInRequest,
  ): Promise<SessionDto> {
    return this.authService.signInWithGoogle(request);
  }

  @Post('sign-out')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  signOut(@CurrentSession() session: Session): Promise<void> {
    return this.sessionsService.revokeSession(session);
  }
}
