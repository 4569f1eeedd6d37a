import type { components } from './generated';

type Schemas = components['schemas'];
/** The mutation queue adds these two fields to a request. */
type UserInput<Request> = Omit<Request, 'id' | 'updatedAt'>;

export type Page<Item> = { items: Item[]; nextCursor: string | null };

export type ApiError = Schemas['ApiError'];
export type ErrorCode = Schemas['ErrorCode'];
export type FieldError = Schemas['FieldError'];
export type FieldErrorCode = Schemas['FieldErrorCode'];

export type Session = Schemas['Session'];
export type User = Schemas['User'];
export type UpdateProfileRequest = Schemas['UpdateProfileRequest'];

export type Message = Schemas['Message'];
export type MessageSummary = Schemas['MessageSummary'];
export type MessageState = Schemas['MessageState'];
export type MessageFilter = 'upcoming' | 'sent' | 'cancelled_or_failed';
export type MessageInput = UserInput<Schemas['CreateMessageRequest']>;
export type Repeat = Schemas['Repeat'];
export type Recipient = Schemas['Recipient'];
export type RecentContact = Schemas['RecentContact'];

export type Occurrence = Schemas['Occurrence'];
export type OccurrenceSummary = Schemas['OccurrenceSummary'];
export type Delivery = Schemas['Delivery'];
export type DeliveryError = Schemas['DeliveryError'];
export type FailureList = Schemas['FailureList'];
export type MessageFailure = Schemas['MessageFailure'];

export type Group = Schemas['Group'];
export type GroupInput = UserInput<Schemas['CreateGroupRequest']>;
export type Member = Schemas['Member'];
export type GroupUsage = Schemas['GroupUsage'];
export type GroupChangeRequest = Schemas['GroupChangeRequest'];
export type GroupChangeResult = Schemas['GroupChangeResult'];

export type Template = Schemas['Template'];
export type TemplateInput = UserInput<Schemas['CreateTemplateRequest']>;
