import { ScrollAnchor } from './scroll-anchor';

const rowCount = 100;
const viewportHeight = 500;

/** A list of equal rows that, like Android, executes scroll commands before it mounts a layout. */
class FakeList {
  offset = 0;
  maxOffset = 0;
  rowHeight = 0;
  pendingEvents = [];

  constructor(initialIndex) {
    this.anchor = new ScrollAnchor(this, initialIndex);
    this.setRowHeight(50);
  }

  getRowBounds = (index) =>
    index < rowCount ? { top: index * this.rowHeight, height: this.rowHeight } : null;

  scrollToOffset = (offset) => {
    const clampedOffset = Math.min(offset, this.maxOffset);
    if (clampedOffset !== this.offset) this.pendingEvents.push([clampedOffset, this.maxOffset]);
    this.offset = clampedOffset;
  };

  flushEvents() {
    while (this.pendingEvents.length > 0) this.anchor.handleScroll(...this.pendingEvents.shift());
  }

  setRowHeight(rowHeight) {
    this.rowHeight = rowHeight;
    this.anchor.handleLayout();
    this.maxOffset = rowCount * rowHeight - viewportHeight;
    this.scrollToOffset(this.offset);
    this.flushEvents();
    this.anchor.retryRestore();
    this.flushEvents();
  }

  scrollAsUser(offset) {
    this.scrollToOffset(offset);
    this.flushEvents();
  }
}

test('the list opens with the initial row at the top', () => {
  expect(new FakeList(60).offset).toBe(3000);
});

test.each([
  [1010, 20],
  [1040, 21],
  [-80, 0],
])('scrolling to offset %i anchors row %i', (offset, expectedIndex) => {
  const list = new FakeList(60);

  list.scrollAsUser(offset);

  expect(list.anchor.rowIndex).toBe(expectedIndex);
});

test('a restore that the previous content clamps is repeated', () => {
  const list = new FakeList(60);

  list.setRowHeight(120);

  expect(list.offset).toBe(60 * 120);
  expect(list.anchor.rowIndex).toBe(60);
});

test('a restore from the end of the list, which emits no scroll event, is repeated', () => {
  const list = new FakeList(90);

  list.setRowHeight(120);

  expect(list.offset).toBe(90 * 120);
});

test('the anchor survives a layout in which its row cannot reach the top', () => {
  const list = new FakeList(85);

  list.setRowHeight(25);
  list.setRowHeight(50);

  expect(list.offset).toBe(85 * 50);
});

test('a touch anchors the top row if the initial row could not reach the top', () => {
  const list = new FakeList(98);

  list.anchor.handleTouch();

  expect(list.anchor.rowIndex).toBe(90);
});

test('a reflowed row is shown from its first line', () => {
  const list = new FakeList(0);
  list.scrollAsUser(1025);

  list.setRowHeight(30);

  expect(list.offset).toBe(20 * 30);
});

test('an unchanged layout keeps the offset within the row', () => {
  const list = new FakeList(0);
  list.scrollAsUser(1025);

  list.setRowHeight(50);

  expect(list.offset).toBe(1025);
});
