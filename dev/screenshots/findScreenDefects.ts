/** Runs in the page, so it references nothing outside its own body. */
export function findScreenDefects(): string[] {
  const defects: string[] = [];

  const rawText = document.body.innerText.match(
    /(?<![\w@./-])[a-z]{3,}(\.[a-zA-Z_]{4,})+(?![\w@/-])|\{\{|\bundefined\b|\bNaN\b/g,
  );
  if (rawText) {
    defects.push(`raw translation key or value: ${rawText.join(', ')}`);
  }

  for (const element of document.querySelectorAll<HTMLElement>('body *')) {
    if (!element.checkVisibility() || element.closest('[aria-hidden="true"], svg')) {
      continue;
    }
    const isControl = element.matches(
      'button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox]',
    );
    if (isControl && !element.closest('[aria-label]') && !/\p{L}|\d/u.test(element.innerText)) {
      defects.push(`unlabelled control: ${element.outerHTML.slice(0, 120)}`);
    }

    if (
      element.childElementCount === 0 &&
      element.innerText &&
      element.getBoundingClientRect().right > window.innerWidth + 1
    ) {
      let ancestor = element.parentElement;
      while (ancestor && getComputedStyle(ancestor).overflowX !== 'auto') {
        ancestor = ancestor.parentElement;
      }
      if (!ancestor) {
        defects.push(`horizontal overflow: ${element.innerText}`);
      }
    }
  }
  return defects;
}
