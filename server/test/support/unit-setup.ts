import { Logger } from '@nestjs/common';

// Unit tests cause failures on purpose. A test of logging calls captureLogs.
Logger.overrideLogger(false);
