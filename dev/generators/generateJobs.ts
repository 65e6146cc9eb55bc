import type { Job } from '../../domain/jobs/job';
import { createId } from '../../src/utils/createId';
import { pickRandomItem } from './createRandom';

const FIRST_NAMES = [
  'Aline',
  'Émile',
  'Chantal',
  'Jean Bosco',
  'Diane',
  'Olivier',
  'Josée',
  'Samuel',
];
const LAST_NAMES = [
  'Uwase',
  'Gatera',
  'Mukeshimana',
  'Ndayisaba',
  'Umutoni',
  'Hakizimana',
  'Kalisa',
];
const DESCRIPTIONS = ['Oil service', 'Brakes squeal', 'Clutch slips on hills', 'Battery is flat'];
const PLATE_LETTERS = [...'ABCDEFGH'];

export function generatePersonName(getRandom: () => number): string {
  return `${pickRandomItem(getRandom, FIRST_NAMES)} ${pickRandomItem(getRandom, LAST_NAMES)}`;
}

/** Returns copies of a job, each with its own number, customer and plate. */
export function generateJobs(template: Job, jobCount: number, getRandom: () => number): Job[] {
  const pickItem = (items: string[]) => pickRandomItem(getRandom, items);
  const createDigits = (length: number) =>
    String(Math.floor(getRandom() * 10 ** length)).padStart(length, '0');

  return Array.from({ length: jobCount }, (_, index) => ({
    ...template,
    id: createId(),
    number: index + 2,
    customerName: generatePersonName(getRandom),
    customerPhone: `+250788${createDigits(6)}`,
    plate: `RA${pickItem(PLATE_LETTERS)} ${createDigits(3)} ${pickItem(PLATE_LETTERS)}`,
    description: pickItem(DESCRIPTIONS),
  }));
}
