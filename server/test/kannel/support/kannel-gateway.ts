import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { isConnectError } from '../../../src/sms/kannel/connect-error.js';
import type { KannelSettings } from '../../../src/sms/kannel/kannel-settings.js';
import { findFreePort } from '../../support/free-port.js';
import { waitUntil } from '../../support/wait-until.js';
import { parseCarrierLog, type ReceivedText } from './carrier-log.js';
import {
  buildKannelConfig,
  type KannelPorts,
  SENDING_NUMBER,
  TEST_SECRET,
} from './kannel-config.js';
import { type KannelProcess, startKannelProcess } from './kannel-process.js';

/** Real bearerbox and smsbox processes on loopback, with fakesmsc as the carrier. */
export class KannelGateway {
  readonly settings: KannelSettings;
  private readonly boxProcesses: KannelProcess[] = [];
  private readonly carrierProcesses: KannelProcess[] = [];

  private constructor(
    private readonly ports: KannelPorts,
    private readonly directory: string,
  ) {
    this.settings = {
      sendUrl: `http://127.0.0.1:${ports.sendSms}/cgi-bin/sendsms`,
      username: 'sendcue',
      password: TEST_SECRET,
      callbackBaseUrl: `http://127.0.0.1:${ports.server}`,
      callbackSecret: TEST_SECRET,
    };
  }

  /** Callbacks go to `serverPort`. The carrier link is down until `connectCarrier` is called. */
  static async start(serverPort: number): Promise<KannelGateway> {
    const [admin, smsbox, sendSms, carrier] = await Promise.all([
      findFreePort(),
      findFreePort(),
      findFreePort(),
      findFreePort(),
    ]);
    const directory = await mkdtemp(join(tmpdir(), 'sendcue-kannel-'));
    const gateway = new KannelGateway(
      { admin, smsbox, sendSms, carrier, server: serverPort },
      directory,
    );
    try {
      await gateway.startBoxes();
    } catch (cause) {
      await gateway.stop();
      throw new Error(`Kannel failed to start.\n${gateway.getLog()}`, { cause });
    }
    return gateway;
  }

  /** Replaces the carrier link. fakesmsc can send an inbound text only when it connects. */
  async connectCarrier(inboundText?: { from: string; text: string }): Promise<void> {
    await this.disconnectCarrier();
    const address = ['-H', '127.0.0.1', '-r', String(this.ports.carrier)];
    const messages = inboundText
      ? ['-m', '1', `${inboundText.from} ${SENDING_NUMBER} text ${inboundText.text}`]
      : ['-m', '0', 'unused'];
    this.carrierProcesses.push(await startKannelProcess('fakesmsc', [...address, ...messages]));
    await this.waitForStatus(/FAKE:\d+ \(online/);
  }

  async disconnectCarrier(): Promise<void> {
    await this.carrierProcesses.at(-1)?.stop();
    await this.waitForStatus(/FAKE:\d+ \((re-)?connecting/);
  }

  /** Returns every text that reached the carrier, oldest first. */
  getReceivedTexts(): ReceivedText[] {
    return parseCarrierLog(this.carrierProcesses.flatMap(({ logLines }) => logLines));
  }

  getLog(): string {
    return this.boxProcesses.flatMap(({ logLines }) => logLines).join('\n');
  }

  async stop(): Promise<void> {
    await Promise.all([...this.carrierProcesses, ...this.boxProcesses].map(({ stop }) => stop()));
    await rm(this.directory, { recursive: true });
  }

  private async startBoxes(): Promise<void> {
    const configPath = join(this.directory, 'kannel.conf');
    await writeFile(configPath, await buildKannelConfig(this.ports, this.directory));
    await mkdir(join(this.directory, 'store'));
    await mkdir(join(this.directory, 'dlr'));
    this.boxProcesses.push(await startKannelProcess('bearerbox', ['-v', '2', configPath]));
    await this.waitForStatus(/Status: running/);
    this.boxProcesses.push(await startKannelProcess('smsbox', ['-v', '2', configPath]));
    await this.waitForStatus(/smsbox:.*on-line/);
  }

  private waitForStatus(pattern: RegExp): Promise<void> {
    const statusUrl = `http://127.0.0.1:${this.ports.admin}/status.txt?password=${TEST_SECRET}`;
    return waitUntil(async () => {
      try {
        const response = await fetch(statusUrl);
        return pattern.test(await response.text());
      } catch (error) {
        if (isConnectError(error)) {
          return false;
        }
        throw error;
      }
    });
  }
}
