button {
  all: unset;
  outline: revert;
  cursor: pointer;
  touch-action: manipulation;
}
button:active {
  opacity: 0.65;
}
button:disabled {
  opacity: 0.45;
  cursor: default;
}

/* Laid out as a view is. Any style of a component outranks these. */
:where(.box),
button {
  position: relative;
  z-index: 0;
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  box-sizing: border-box;
  min-width: 0;
  min-height: 0;
  margin: 0;
  padding: 0;
  border: 0 solid;
  list-style: none;
}
