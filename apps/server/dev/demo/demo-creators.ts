import type { Category } from '@reach/contracts/creators';
import type { PortraitOptions } from './portraits';

export interface DemoCreator {
  handle: string;
  displayName: string;
  category: Category;
  bio: string;
  /** Fees in minor units. A mode without a fee is off. */
  dmFee?: number;
  callFee?: number;
  portrait: PortraitOptions;
  isVerified?: boolean;
  /** How many past requests to generate, and how long each DM waited for its reply. */
  history?: { requestCount: number; replyHours: number };
}

export const MAIN_CREATOR_HANDLE = 'mia_runs';

/** All of these people are fictional. */
export const DEMO_CREATORS: DemoCreator[] = [
  {
    handle: MAIN_CREATOR_HANDLE,
    displayName: 'Mia Runs',
    category: 'athlete',
    bio: 'Marathoner and coach. Ask me about training, race nerves or coming back from injury.',
    dmFee: 5000,
    callFee: 18_000,
    portrait: { hair: 47, body: 9, lips: 30, gradientIndex: 0 },
    isVerified: true,
    history: { requestCount: 48, replyHours: 20 },
  },
  {
    handle: 'chef_theo',
    displayName: 'Chef Theo',
    category: 'content_creator',
    bio: 'Baker turned weeknight cook. Tell me what is in your fridge, or why your loaf sank.',
    dmFee: 3500,
    callFee: 12_000,
    portrait: { hair: 22, body: 13, lips: 30, beard: 5, gradientIndex: 1 },
    isVerified: true,
    history: { requestCount: 8, replyHours: 5 },
  },
  {
    handle: 'juno',
    displayName: 'Juno',
    category: 'celebrity',
    bio: 'Singer and songwriter, on tour until March. I answer from the bus between shows.',
    dmFee: 24_000,
    portrait: { hair: 59, body: 17, lips: 25, gradientIndex: 2 },
    isVerified: true,
    history: { requestCount: 7, replyHours: 60 },
  },
  {
    handle: 'amira_reports',
    displayName: 'Amira Reports',
    category: 'journalist',
    bio: 'Investigative reporter. Happy to talk about pitching, sources and getting your first byline.',
    dmFee: 2500,
    callFee: 9000,
    portrait: { hair: 63, body: 16, lips: 14, gradientIndex: 3 },
    history: { requestCount: 5, replyHours: 10 },
  },
  {
    handle: 'raj_builds',
    displayName: 'Raj Builds',
    category: 'leader',
    bio: 'Three-time founder. Send your pitch and I will tell you what an investor hears.',
    dmFee: 12_000,
    callFee: 40_000,
    portrait: { hair: 61, body: 20, lips: 23, gradientIndex: 4 },
    isVerified: true,
    history: { requestCount: 5, replyHours: 40 },
  },
  {
    handle: 'lola_styles',
    displayName: 'Lola Styles',
    category: 'influencer',
    bio: 'Second-hand fashion, first-rate outfits. Describe the occasion and I will dress you for it.',
    dmFee: 4000,
    callFee: 14_000,
    portrait: { hair: 28, body: 15, lips: 22, gradientIndex: 5 },
    history: { requestCount: 3, replyHours: 3 },
  },
  {
    handle: 'kai_surfs',
    displayName: 'Kai Surfs',
    category: 'athlete',
    bio: 'Big-wave surfer. Calls only while I am chasing swell: bring your questions about fear.',
    callFee: 15_000,
    portrait: { hair: 58, body: 23, lips: 3, gradientIndex: 4 },
  },
  {
    handle: 'pixel_pia',
    displayName: 'Pixel Pia',
    category: 'content_creator',
    bio: 'I make small games and long videos about them. Ask me how to finish yours.',
    dmFee: 2000,
    callFee: 8000,
    portrait: { hair: 48, body: 24, lips: 25, gradientIndex: 1 },
    history: { requestCount: 1, replyHours: 2 },
  },
  {
    handle: 'dex_laughs',
    displayName: 'Dex Laughs',
    category: 'celebrity',
    bio: 'Stand-up comic. Birthday roasts are gentle unless you ask otherwise.',
    dmFee: 9500,
    callFee: 35_000,
    portrait: { hair: 40, body: 18, lips: 3, gradientIndex: 3 },
  },
  {
    handle: 'nora_leads',
    displayName: 'Nora Leads',
    category: 'leader',
    bio: 'I ran a hospital for twelve years. Ask me about hard conversations and first-time management.',
    dmFee: 8000,
    callFee: 30_000,
    portrait: { hair: 36, body: 19, lips: 30, gradientIndex: 2 },
  },
  {
    handle: 'sam_on_sport',
    displayName: 'Sam on Sport',
    category: 'journalist',
    bio: 'Twenty seasons in the commentary box. Settle an argument, or get notes on your showreel.',
    dmFee: 3000,
    portrait: { hair: 31, body: 25, lips: 23, beard: 2, gradientIndex: 0 },
  },
  {
    handle: 'wren_wanders',
    displayName: 'Wren Wanders',
    category: 'influencer',
    bio: 'Slow travel on a small budget. Give me a month and a number, and I will plan the trip.',
    dmFee: 4500,
    callFee: 16_000,
    portrait: { hair: 39, body: 3, lips: 22, gradientIndex: 5 },
  },
];
