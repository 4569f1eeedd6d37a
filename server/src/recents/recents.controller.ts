import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { CurrentUser } from '../auth/auth.decorators.js';
import type { UserRow } from '../database/schema/users.js';
import { type RecentContactListDto, recentContactListSchema } from './recents.dto.js';
import { RecentsService } from './recents.service.js';

@Controller('recents')
export class RecentsController {
  constructor(private readonly recentsService: RecentsService) {}

  @Get()
  @ApiOkResponse({ standardSchema: recentContactListSchema })
  listRecents(@CurrentUser() user: UserRow): Promise<RecentContactListDto> {
    return this.recentsService.listRecents(user.id);
  }
}
