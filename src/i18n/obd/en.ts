export const en = {
  errors: {},
  changes: {},
};
