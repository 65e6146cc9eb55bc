import { newBusinessSchema } from './business';

/** A taxpayer identification number. */
export const tinSchema = newBusinessSchema.shape.tin.unwrap().unwrap();
