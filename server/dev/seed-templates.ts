export const TEMPLATES = [
  {
    title: 'Deadline reminder',
    body: 'Hi {first name}, {task} is due {deadline}. Call me if anything is in the way.',
  },
  {
    title: 'Delivery on its way',
    body: 'A delivery arrives within the hour. Please keep the loading dock clear.',
  },
  {
    title: 'Shift change',
    body: 'Your shift has changed. Please check the rota before you leave.',
  },
  { title: 'Timesheets', body: 'Hi {first name}, timesheets are due by noon today, please.' },
];
