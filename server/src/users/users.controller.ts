import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Patch } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { CurrentUser } from '../auth/auth.decorators.js';
import type { UserRow } from '../database/schema/users.js';
import {
  mapUser,
  type UpdateProfileRequest,
  updateProfileRequestSchema,
  type UserDto,
  userSchema,
} from './users.dto.js';
import { UsersService } from './users.service.js';

@Controller('me')
export class UsersController {
  constructor(private readonly usersService: UsersService) {}

  @Get()
  @ApiOkResponse({ standardSchema: userSchema })
  getProfile(@CurrentUser() user: UserRow): UserDto {
    return mapUser(user);
  }

  @Patch()
  @ApiOkResponse({ standardSchema: userSchema })
  async updateProfile(
    @CurrentUser() user: UserRow,
    @Body({ schema: updateProfileRequestSchema }) request: UpdateProfileRequest,
  ): Promise<UserDto> {
    return mapUser(await this.usersService.updateProfile(user.id, request));
  }

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  deleteAccount(@CurrentUser() user: UserRow): Promise<void> {
    return this.usersService.deleteAccount(user);
  }
}
