import { computeGridLayout } from './gridLayout';

function layOutWords(width: number, height: number) {
  return computeGridLayout({ optionCount: 16, minColumnCount: 2, width, height, preferredPictureHeight: 0 });
}

describe('computeGridLayout', () => {
  it('shows 16 words in 2 columns on a tall phone', () => {
    expect(layOutWords(350, 620)).toMatchObject({ columnCount: 2, isOverflowing: false });
  });

  it('shows 16 words in 3 columns on a short phone', () => {
    expect(layOutWords(320, 428)).toMatchObject({ columnCount: 3, isLastOptionInConfirmRow: false });
  });

  it('moves the sixteenth word beside the confirm key before it scrolls', () => {
    expect(layOutWords(320, 368)).toMatchObject({ isLastOptionInConfirmRow: true, isOverflowing: false });
  });

  it('reports an overflow and keeps 56 pt tiles when nothing fits', () => {
    expect(layOutWords(320, 300)).toMatchObject({ isOverflowing: true, tileHeight: 56 });
  });

  it('gives the tiles a height that is too small for the picture', () => {
    const layout = computeGridLayout({
      optionCount: 7,
      minColumnCount: 2,
      width: 320,
      height: 440,
      preferredPictureHeight: 0,
      minPictureHeight: 86,
    });

    expect(layout).toMatchObject({ tileHeight: 85, pictureHeight: 0 });
  });

  it('adds columns to keep room for a picture', () => {
    const layout = computeGridLayout({
      optionCount: 6,
      minColumnCount: 1,
      width: 320,
      height: 468,
      preferredPictureHeight: 272,
    });

    expect(layout).toMatchObject({ columnCount: 3, pictureHeight: 272 });
  });
});
