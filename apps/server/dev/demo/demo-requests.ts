import { DEMO_CREATORS, MAIN_CREATOR_HANDLE, type DemoCreator } from './demo-creators';

export interface DemoRequest {
  seekerName: string;
  creatorHandle: string;
  body: string;
  ageHours: number;
  /** Makes it a call, in the first open slot at least this long after the booking. */
  callNoticeHours?: number;
  /** Without an outcome, a DM stays pending or expires, and a call stays scheduled. */
  outcome?: 'delivered' | 'declined' | 'refunded';
  replyHours?: number;
  reportReason?: string;
}

export const MAIN_SEEKER_NAME = 'trailkid';
export const OTHER_SEEKER_NAMES = ['sunny_pace', 'kmcounter', 'bluegum', 'parkrunner', 'hillrepeats', 'nightowl'];

const RUNNING_QUESTIONS = [
  'Is it too late to start running at 52?',
  'What do you eat on race morning?',
  'How do you get out the door when it is cold and dark?',
  'My daughter made her first state final. Any advice for her?',
  'How much strength work do you really do?',
];
const GENERAL_QUESTIONS = ['What do you wish you had known when you started?', 'Could you wish my dad a happy 60th?'];

const MAIN_SEEKER_REQUESTS: Omit<DemoRequest, 'seekerName'>[] = [
  {
    creatorHandle: MAIN_CREATOR_HANDLE,
    body: 'My first marathon is in six weeks and I fade at 30 km every time. What would you change?',
    ageHours: 22,
    outcome: 'delivered',
    replyHours: 20,
  },
  { creatorHandle: 'chef_theo', body: 'How do I stop my sourdough going flat?', ageHours: 44 },
  { creatorHandle: MAIN_CREATOR_HANDLE, body: 'Going through my taper plan', ageHours: 50, callNoticeHours: 52 },
  { creatorHandle: 'raj_builds', body: 'Feedback on my pitch', ageHours: 60, callNoticeHours: 130 },
  { creatorHandle: 'juno', body: 'Which song was hardest to write, and what finally unlocked it?', ageHours: 200 },
  {
    creatorHandle: 'amira_reports',
    body: 'Getting started in news',
    ageHours: 300,
    callNoticeHours: 48,
    outcome: 'delivered',
  },
  {
    creatorHandle: 'dex_laughs',
    body: 'Could you roast my brother before his wedding?',
    ageHours: 400,
    outcome: 'declined',
  },
];

const MAIN_CREATOR_REQUESTS: Omit<DemoRequest, 'creatorHandle'>[] = [
  {
    seekerName: 'parkrunner',
    body: 'I keep missing a sub-20 5 km by seconds. What session would you add? Text me on 0491 570 006',
    ageHours: 158,
  },
  { seekerName: 'sunny_pace', body: 'Could you wish my sister luck for her first half on Saturday?', ageHours: 138 },
  { seekerName: 'kmcounter', body: 'How did you stay positive through your stress fracture?', ageHours: 70 },
  { seekerName: 'hillrepeats', body: 'Trail or road for the long run in a marathon block?', ageHours: 31 },
  { seekerName: 'bluegum', body: 'Which shoes do you race in?', ageHours: 15 },
  { seekerName: 'sunny_pace', body: 'Returning to running after a baby', ageHours: 20, callNoticeHours: 120 },
  {
    seekerName: 'nightowl',
    body: 'Which track do you train at, and what time do you get there?',
    ageHours: 90,
    outcome: 'declined',
    reportReason: 'Asking for personal details\nThis is the second time they have asked where I train.',
  },
  {
    seekerName: 'bluegum',
    body: 'Can you check my race plan before Sunday?',
    ageHours: 220,
    outcome: 'refunded',
    replyHours: 120,
  },
];

/** Spreads a Creator's past requests over five months, more of them recent than old. */
function generateHistory({ handle, history }: DemoCreator): DemoRequest[] {
  if (!history) return [];
  const questions = handle === MAIN_CREATOR_HANDLE ? RUNNING_QUESTIONS : GENERAL_QUESTIONS;
  return Array.from({ length: history.requestCount }, (_, index) => ({
    seekerName: OTHER_SEEKER_NAMES[index % OTHER_SEEKER_NAMES.length] as string,
    creatorHandle: handle,
    body: questions[index % questions.length] as string,
    ageHours: 130 + Math.round(3400 * (index / history.requestCount) ** 1.5),
    callNoticeHours: index % 9 === 8 ? 30 : undefined,
    outcome: 'delivered',
    replyHours: history.replyHours,
  }));
}

export const DEMO_REQUESTS: DemoRequest[] = [
  ...MAIN_SEEKER_REQUESTS.map((request) => ({ ...request, seekerName: MAIN_SEEKER_NAME })),
  ...MAIN_CREATOR_REQUESTS.map((request) => ({ ...request, creatorHandle: MAIN_CREATOR_HANDLE })),
  ...DEMO_CREATORS.flatMap(generateHistory),
];
