import type { ColorName } from '@/constants/theme';
import type { AboutTopic } from '@/types/navigation';

export interface AboutSection {
  icon: string;
  color: ColorName;
  title: string;
  body: string;
}

export const ABOUT_TITLES: Record<AboutTopic, string> = {
  disclaimer: 'Not a diagnosis',
  scores: 'How scores work',
  privacy: 'Privacy',
  licences: 'Licences',
};

export const ABOUT_SECTIONS: Record<Exclude<AboutTopic, 'licences'>, AboutSection[]> = {
  disclaimer: [
    {
      icon: 'circle-info',
      color: 'primary',
      title: 'What Fivefold cannot do',
      body: 'It cannot detect Alzheimer’s or dementia, and it cannot rule them out. It does not replace a medical exam.',
    },
    {
      icon: 'chart-line',
      color: 'attention',
      title: 'What it can do',
      body: 'It shows how your own results change over time. The exercises are modelled on tasks that clinicians use, but these versions have not been tested in a clinical study.',
    },
    {
      icon: 'bed',
      color: 'memory',
      title: 'One result says little',
      body: 'Poor sleep, illness, a new medicine, worry or a noisy room can all lower a score. Practice can raise it.',
    },
    {
      icon: 'user-doctor',
      color: 'planning',
      title: 'When to see a doctor',
      body: 'Whenever you or someone close to you is worried, whatever the scores say. Sudden confusion, weakness or trouble speaking needs emergency help at once.',
    },
  ],
  scores: [
    {
      icon: 'calculator',
      color: 'primary',
      title: 'From 0 to 100',
      body: 'Each exercise gives a score from 0 to 100, and higher is better. An area’s score is the average of its exercises. The overall score is the average of the five areas.',
    },
    {
      icon: 'anchor',
      color: 'attention',
      title: 'Your baseline',
      body: 'This is the middle score of your first three finished tests. You are compared only with yourself, never with other people.',
    },
    {
      icon: 'flag',
      color: 'orientation',
      title: 'The status',
      body: 'A test is marked ‘Attention’ if it is 8 or more points below the average of your previous two tests, or if one area is 15 or more below its baseline.\n\nIt is marked ‘Improving’ if it is 8 or more points above that average, with no such drop.\n\nAnything in between is marked ‘Stable’.',
    },
    {
      icon: 'wave-square',
      color: 'memory',
      title: 'A single dip is common',
      body: 'One wrong Orientation answer is 20 points, which is enough for a test to be marked ‘Attention’. That is why each status comes with its reason.',
    },
    {
      icon: 'arrow-trend-down',
      color: 'planning',
      title: 'A lasting change',
      body: 'Fivefold also looks across many months for a drop that stays, or a slow slide. It uses one test a month. Its thresholds come from simulation, not from a clinical study.',
    },
    {
      icon: 'heart-pulse',
      color: 'emotions',
      title: 'The Risk Index',
      body: 'It adds up points for known risk factors: 0 to 4 is Low, 5 to 8 is Moderate, and 9 or more is High. It is a count, not the chance of becoming ill.',
    },
  ],
  privacy: [
    {
      icon: 'lock',
      color: 'planning',
      title: 'It stays on this phone',
      body: 'There is no account, advertising or tracking, and Fivefold never uses the internet. Its data is left out of cloud backups.',
    },
    {
      icon: 'share-nodes',
      color: 'attention',
      title: 'You decide what is shared',
      body: 'An export or a report leaves only when you share it. These files have no password, so send them only to people you trust. An export holds everyone on this phone.',
    },
    {
      icon: 'mobile-screen',
      color: 'memory',
      title: 'Who can see it',
      body: 'Anyone who can unlock this phone can open Fivefold. Reminders show a name, and never a score or health detail. Some Android phones copy app data when you move directly to a new phone.',
    },
    {
      icon: 'trash-can',
      color: 'orientation',
      title: 'Deleting',
      body: 'Deleting a person, or all data, removes those records along with any exports that Fivefold still holds. It cannot remove a copy that you have shared.',
    },
  ],
};

export const LICENCES_TEXT = {
  introduction: 'Fivefold is built with this open-source work. Its drawings and questions are its own.',
  showText: 'Read the licence',
  otherWorks: 'SQLite is in the public domain. Boost is used under the Boost Software License 1.0.',
};
