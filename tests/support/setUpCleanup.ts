import { runCleanup } from './cleanup';

afterEach(runCleanup);
