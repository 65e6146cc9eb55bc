import { searchJobs } from './filterJobs';

const JOB = {
  id: 'x7Kp0000',
  number: 42,
  plate: 'RAD 482 K',
  customerName: 'Émile Gatera',
  customerPhone: '+250788123456',
  vehicleName: 'Toyota Vitz',
  description: 'Brakes',
};
const OTHER_JOB = {
  ...JOB,
  id: 'other',
  number: 7,
  plate: 'RAB 942 A',
  customerName: 'Job Mugabo',
  customerPhone: '',
};
const JOBS = [OTHER_JOB, JOB];

it.each([
  'rad482k',
  'emile',
  '0788 123 456',
  '+250788123456',
  'JOB-0042',
  'job 42',
  '#42',
  'JOB-X7KP',
])('finds a job by %j', query => {
  expect(searchJobs(JOBS, query)).toEqual([JOB]);
});

it('lists the job with the typed number before a plate that contains it', () => {
  expect(searchJobs(JOBS, '42')).toEqual([JOB, OTHER_JOB]);
});

it('finds a customer whose first name is Job', () => {
  expect(searchJobs(JOBS, 'Job Mugabo')).toEqual([OTHER_JOB]);
});
