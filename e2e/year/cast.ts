// An invented instructor's studios and timetable, and what each says that it pays.

export const FIRST_DAY = '2027-03-01';
export const WEEKS = 62;

export const STUDIOS = [
  {
    name: 'Barre Works',
    typed: {},
    pays: () => 3000,
  },
  {
    name: 'Grand Hotel',
    typed: { 'Default rate': '42,50', 'Days to pay': '30' },
    termsDays: 30,
    pays: () => 4250,
  },
  {
    name: 'Harbour',
    typed: { 'Default rate': '35', 'Cover rate': '£40' },
    pays: (lesson) => (lesson.type === 'Cover' ? 4000 : lesson.isRisen ? 3800 : 3500),
  },
  {
    name: 'Lotus',
    kind: 'Hourly',
    typed: { 'Rate an hour': '32.5' },
    pays: ({ minutes }) => Math.round((3250 * minutes) / 60),
  },
  {
    name: 'Pulse',
    kind: 'Per head',
    typed: { 'Base pay': '20', 'Plus, a head': '3', 'Heads in the base': '4' },
    pays: (lesson) => 2000 + (lesson.isRisen ? 325 : 300) * Math.max(0, (lesson.heads ?? 0) - 4),
  },
];

export const studioNamed = (name) => STUDIOS.find((studio) => studio.name === name);

export const WEEKDAYS = 'Monday Tuesday Wednesday Thursday Friday Saturday Sunday'.split(' ');

/** 22 classes a week. Weekday 0 is Monday. */
export const TIMETABLE = [
  { payer: 'Harbour', title: 'Reformer', time: '07:00', minutes: 50, on: [0, 1, 2, 3, 4, 5] },
  { payer: 'Lotus', title: 'Vinyasa', time: '09:30', minutes: 50, on: [1, 3, 4, 5, 6] },
  { payer: 'Grand Hotel', title: 'Aqua', time: '11:00', minutes: 45, on: [0, 1, 2, 4] },
  { payer: 'Barre Works', title: 'Barre', time: '13:00', minutes: 60, on: [0, 1, 2, 3, 4] },
  { payer: 'Pulse', title: 'Spin', time: '18:30', minutes: 45, on: [1, 3] },
];

/** From 3 to 15 people, always the same for a day. */
export const headsOn = (day) => 3 + (((Date.parse(day) / 86_400_000) * 5) % 13);
