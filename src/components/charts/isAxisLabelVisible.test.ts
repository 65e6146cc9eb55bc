import { isAxisLabelVisible } from './isAxisLabelVisible';

const labels = ['août', 'sept.', 'oct.', 'nov.', 'déc.', 'janv.'];

function listVisibleLabels(width) {
  return labels.filter((_label, index) =>
    isAxisLabelVisible({ labels, width, highlightedIndex: 5 }, index),
  );
}

it('shows every label when they fit', () => {
  expect(listVisibleLabels(280)).toEqual(labels);
});

it('keeps the highlighted label when every second one is skipped', () => {
  expect(listVisibleLabels(180)).toEqual(['sept.', 'nov.', 'janv.']);
});
