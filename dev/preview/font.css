/* Android's system font, so that text takes the room that it would on a phone. */
@import '@fontsource/roboto/400.css';
@import '@fontsource/roboto/600.css';
@import '@fontsource/roboto/700.css';
