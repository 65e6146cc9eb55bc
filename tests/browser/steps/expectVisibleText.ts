/** Fails unless the phone shows the text within its action timeout. */
export async function expectVisibleText(phone, text) {
  expect(await phone.findText(text)).toMatch(text);
}
