import { writeFile } from 'node:fs/promises';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { AppModule } from '../src/app.module.js';
import { apiErrorSchema } from '../src/common/errors/api-error.dto.js';
import { buildConfig } from '../test/factories/config.js';
import { createFakePorts } from '../test/fakes/fake-ports.js';

// Preview mode instantiates no provider, so neither the database nor a port is used.
const app = await NestFactory.create(
  AppModule.register(buildConfig(), createFakePorts()),
  new FastifyAdapter(),
  {
    preview: true,
    logger: ['error'],
  },
);
const baseDocument = new DocumentBuilder()
  .setTitle('Sendcue API')
  .setVersion('1.0.0')
  .addBearerAuth({ type: 'http', bearerFormat: 'opaque' })
  .addSecurityRequirements('bearer')
  .addGlobalResponse({ status: 'default', description: 'Error', standardSchema: apiErrorSchema })
  .build();
const document = SwaggerModule.createDocument(app, baseDocument, {
  operationIdFactory: (_controllerName, methodName) => methodName,
});

await writeFile('openapi.json', `${JSON.stringify(document, null, 2)}\n`);
