import { PreviewPhone } from '../../browser/PreviewPhone';

/** Scrolls the last visible element with this text to the top of its scroll view. */
export function scrollToText(phone: PreviewPhone, text: string): Promise<void> {
  return phone.page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .last()
    .evaluate(element => element.scrollIntoView());
}
