/* The stack takes a covered screen out of the layout, where a list measures its rows as empty and loses its place. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
