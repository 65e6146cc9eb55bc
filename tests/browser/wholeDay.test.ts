import { createTestSequence } from './steps/createTestSequence';
import { Workday } from './steps/Workday';
import { defineDeliveryTests } from './suites/defineDeliveryTests';
import { defineManagementTests } from './suites/defineManagementTests';
import { defineQuoteTests } from './suites/defineQuoteTests';
import { defineRepairTests } from './suites/defineRepairTests';
import { defineSetupTests } from './suites/defineSetupTests';
import { defineWalkInTests } from './suites/defineWalkInTests';

describe.each([
  { language: 'en', isNetworkIntermittent: false },
  { language: 'rw', isNetworkIntermittent: true },
])('a day in $language, intermittent network: $isNetworkIntermittent', options => {
  const day = new Workday(options);
  const itInSequence = createTestSequence();

  beforeAll(() => day.openPhones());
  afterEach(() => expect(day.getConsoleErrors()).toEqual([]));
  afterAll(() => day.closePhones());

  describe('setting up', () => defineSetupTests(day, itInSequence));
  describe('from request to approval', () => defineQuoteTests(day, itInSequence));
  describe('getting the missing part', () => defineDeliveryTests(day, itInSequence));
  describe('from repair to review', () => defineRepairTests(day, itInSequence));
  if (options.language === 'en') {
    describe('a walk-in', () => defineWalkInTests(day, itInSequence));
    describe('stock and staff', () => defineManagementTests(day, itInSequence));
  }
});
