import { Controller, Get, Param } from '@nestjs/common';
import { z } from 'zod';
import { Public } from '../src/auth/auth.decorators.js';
import { CsvSheetStore } from './csv-sheet-store.js';

/** Serves the page that "Open spreadsheet" shows in development. */
@Public()
@Controller('dev/sheets')
export class DevSheetsController {
  constructor(private readonly sheetStore: CsvSheetStore) {}

  @Get(':spreadsheetId')
  getSpreadsheet(
    @Param('spreadsheetId', { schema: z.hex() }) spreadsheetId: string,
  ): Promise<string> {
    return this.sheetStore.formatSpreadsheet(spreadsheetId);
  }
}
