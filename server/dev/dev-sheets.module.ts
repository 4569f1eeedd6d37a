import { type DynamicModule, Module } from '@nestjs/common';
import { CsvSheetStore } from './csv-sheet-store.js';
import { DevSheetsController } from './dev-sheets.controller.js';

@Module({ controllers: [DevSheetsController] })
export class DevSheetsModule {
  static register(sheetStore: CsvSheetStore): DynamicModule {
    return {
      module: DevSheetsModule,
      providers: [{ provide: CsvSheetStore, useValue: sheetStore }],
    };
  }
}
