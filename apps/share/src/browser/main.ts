import { find } from './dom';
import { followGrid, type Tile } from './grid';
import { openViewer } from './viewer';

const grid = followGrid(find(document, '.grid'));

// Closing the viewer goes back in the history, which must not undo the scrolling done meanwhile.
history.scrollRestoration = 'manual';

grid.element.addEventListener('click', (event) => {
  const tile = (event.target as Element).closest<Tile>('.tile');
  if (!tile) return;
  event.preventDefault();
  if (!document.querySelector('.pswp')) openViewer(grid, grid.tiles.indexOf(tile));
});
