:where([data-page]) {
  position: relative;
  z-index: 0;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  min-height: 0;
}
[data-page][aria-hidden] {
  z-index: -1;
  visibility: hidden;
}
/* The browser then passes over the page altogether, and need not restyle all of it to show it again. */
@supports (content-visibility: hidden) {
  [data-page='still'] {
    contain: strict;
  }
  [data-page='still'][aria-hidden] {
    visibility: inherit;
    content-visibility: hidden;
  }
}
