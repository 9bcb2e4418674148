@import 'photoswipe/style.css';
@import './page.css';
@import './grid.css';
@import './viewer.css';
