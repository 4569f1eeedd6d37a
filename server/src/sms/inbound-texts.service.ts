import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { OptOutsRepository } from './opt-outs.repository.js';

const OPT_OUT_KEYWORDS = new Set(['STOP', 'STOPALL', 'UNSUBSCRIBE', 'CANCEL', 'END', 'QUIT']);
const OPT_IN_KEYWORD = 'START';

@Injectable()
export class InboundTextsService {
  constructor(
    private readonly optOutsRepository: OptOutsRepository,
    private readonly clock: Clock,
  ) {}

  /**
   * Applies a keyword that is the whole of `text`, and discards any other reply.
   * `from` is an international number, with or without its `+` or `00` prefix.
   */
  async receiveText({ from, text }: { from: string; text: string }): Promise<void> {
    const phoneE164 = `+${from.trim().replace(/^(\+|00)/, '')}`;
    const keyword = text.trim().toUpperCase();
    if (OPT_OUT_KEYWORDS.has(keyword)) {
      await this.optOutsRepository.insertOptOut(phoneE164, this.clock.getCurrentTime());
    } else if (keyword === OPT_IN_KEYWORD) {
      await this.optOutsRepository.deleteOptOut(phoneE164);
    }
  }
}
