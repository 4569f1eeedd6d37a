import { type RenderContext, SAMPLE_RECIPIENT } from '@/features/messages/body/sms-size';

/** A template has no recipient or task, so its preview and segment count use these values. */
export const SAMPLE_MESSAGE: RenderContext = {
  recipients: [SAMPLE_RECIPIENT],
  taskTitle: 'the report',
  deadline: '2027-03-12',
};
