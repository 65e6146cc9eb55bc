import { useState } from 'react';
import { createId } from '../utils/createId';

/** Returns one id for the life of a form, so that submitting twice cannot create two records. */
export function useNewId(): string {
  return useState(createId)[0];
}
