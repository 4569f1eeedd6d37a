export const SPREADSHEET_NAME = 'Sendcue Backup';

/** The tabs that a backup replaces and a restore reads. */
export const DATA_TAB_NAMES = ['Messages', 'Recipients', 'Groups', 'Members', 'Templates'] as const;
export const TAB_NAMES = [...DATA_TAB_NAMES, 'Contacts'] as const;

export const TAB_COLUMNS = {
  Messages: ['id', 'taskTitle', 'body', 'sendAt', 'repeat', 'repeatUntil', 'deadline', 'state'],
  Recipients: ['id', 'messageId', 'messagePreview', 'name', 'phone', 'sourceGroupId'],
  Groups: ['id', 'name'],
  Members: ['id', 'groupId', 'groupName', 'name', 'phone'],
  Templates: ['id', 'title', 'body'],
  Contacts: ['id', 'name', 'label', 'phone'],
} as const;

export type DataTabName = (typeof DATA_TAB_NAMES)[number];
export type TabName = (typeof TAB_NAMES)[number];
export type ColumnName<Name extends TabName = DataTabName> = (typeof TAB_COLUMNS)[Name][number];

/** A date is a number of days since 1899-12-30. An empty cell is ''. */
export type CellValue = string | number | boolean;

/** Reduces a tab title, header or enum value to the form in which it is compared. */
export function normalizeKeyword(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

export function isTitleOfTab(title: string, tabName: TabName): boolean {
  return normalizeKeyword(title) === normalizeKeyword(tabName);
}

export function isTitleOfDataTab(title: string): boolean {
  return DATA_TAB_NAMES.some((tabName) => isTitleOfTab(title, tabName));
}

/** Returns the tab that a write to `tabName` replaces. An exact title takes precedence. */
export function findTab<Tab extends { title: string }>(
  tabs: readonly Tab[],
  tabName: TabName,
): Tab | undefined {
  return (
    tabs.find((tab) => tab.title === tabName) ??
    tabs.find((tab) => isTitleOfTab(tab.title, tabName))
  );
}
