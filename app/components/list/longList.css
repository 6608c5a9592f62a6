.list {
  flex: 1;
  overflow: hidden auto;
  /* The list keeps its place by itself. */
  overflow-anchor: none;
  /* A change of rows then needs no layout outside it. */
  contain: strict;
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
