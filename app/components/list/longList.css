.list {
  flex: 1;
  overflow: hidden auto;
  /* Focus stays clear of a stuck heading. */
  scroll-padding-top: 2.5rem;
  /* The list keeps its place by itself. */
  overflow-anchor: none;
  /* A change of rows then needs no layout outside it. */
  contain: strict;
}
.list-from-bottom {
  display: flex;
  flex-direction: column;
}
.list-row {
  position: relative;
  display: flex;
  flex-direction: column;
}
.list-heading {
  position: sticky;
  top: 0;
  z-index: 1;
}
