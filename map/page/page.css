@font-face {
  font-family: Raleway;
  font-weight: 700;
  src: url('@expo-google-fonts/raleway/700Bold/Raleway_700Bold.ttf');
}

body,
canvas,
.labels {
  position: fixed;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  overflow: hidden;
  touch-action: none;
  user-select: none;
  -webkit-touch-callout: none;
  -webkit-tap-highlight-color: transparent;
}

body {
  font:
    700 calc(12px * var(--text-scale, 1)) / 1.15 Raleway,
    system-ui,
    sans-serif;
  font-variant-numeric: lining-nums;
}

.light {
  --ink: #21161d;
  --halo: #fff;
  --booth-ink: #54193a;
  --plum: #86305f;
  --navy: #27358c;
  --green: #146c43;
  --amber: #8a4b00;
  --muted: #665f64;
}

.dark {
  --ink: #f5eef2;
  --halo: #1d1419;
  --booth-ink: #fff;
  --plum: #e9a6cb;
  --navy: #b1baf7;
  --green: #7fd6a5;
  --amber: #f5c078;
  --muted: #c9bfc5;
}

canvas {
  cursor: grab;
  outline: none;

  &:active {
    cursor: grabbing;
  }

  &:focus-visible {
    outline: 3px solid var(--plum);
    outline-offset: -3px;
  }
}

.sight,
.keys {
  display: none;
  position: fixed;
  pointer-events: none;

  canvas:focus-visible ~ & {
    display: block;
  }
}

.sight {
  inset: -11px auto auto -11px;
  width: 16px;
  height: 16px;
  border: 3px solid var(--ink);
  border-radius: 50%;
  box-shadow:
    0 0 0 2px var(--halo),
    inset 0 0 0 2px var(--halo);
}

.keys {
  inset-inline: 16px;
  width: fit-content;
  margin: 8px auto;
  padding: 0.6em 1em;
  border-radius: 8px;
  background: var(--ink);
  color: var(--halo);
  line-height: 1.4;
  text-wrap: balance;
  text-align: center;
}

.labels {
  pointer-events: none;
  contain: strict;
}

.label {
  position: absolute;
  width: max-content;
  color: var(--ink);
  text-align: center;
  overflow-wrap: break-word;
  word-break: keep-all;

  svg {
    width: 1.1em;
    height: 1.1em;
    vertical-align: -0.2em;
    fill: currentColor;
  }

  small {
    display: -webkit-box;
    overflow: hidden;
    font-size: 0.88em;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
  }
}

.hall,
.service {
  max-width: 9em;
  text-shadow:
    1px 1px 1px var(--halo),
    -1px 1px 1px var(--halo),
    1px -1px 1px var(--halo),
    -1px -1px 1px var(--halo),
    0 0 3px var(--halo),
    0 0 3px var(--halo);
}

.hall {
  font-size: 1.17em;

  &.small {
    width: min-content;
    font-size: 0.92em;
  }

  small {
    padding: 1px 2px;
    font-size: 0.76em;
  }

  &.starred {
    color: var(--navy);
  }
}

.booth {
  max-width: 6.6em;
  color: var(--booth-ink);
  font-size: 0.88em;

  small {
    overflow-wrap: normal;
    text-overflow: ellipsis;
  }

  &.selected {
    color: var(--halo);
    font-size: 1em;
  }
}

.service {
  --tone: var(--navy);
  color: var(--tone);
  font-size: 0.88em;

  svg {
    display: block;
    box-sizing: border-box;
    width: 22px;
    height: 22px;
    margin: auto;
    padding: 2.5px;
    border: 1.5px solid var(--halo);
    border-radius: 50%;
    background: var(--tone);
    fill: var(--halo);
  }

  &[data-icon='food'] {
    --tone: var(--amber);
  }

  &[data-icon='firstAid'] {
    --tone: var(--green);
  }

  &[data-icon='entrance'],
  &[data-icon='registration'] {
    --tone: var(--plum);
  }

  &[data-icon='stairs'],
  &[data-icon='lift'] {
    --tone: var(--muted);

    svg {
      border-radius: 7px;
      padding: 1px;
      background: var(--halo);
      fill: var(--tone);
      box-shadow: 0 1px 3px #0005;
    }
  }

  &.found svg {
    box-shadow: 0 0 0 4px #f0a63c;
  }
}

.badge {
  display: flex;
  box-sizing: border-box;
  align-items: center;
  justify-content: center;
  min-width: 2.2em;
  height: 2.2em;
  padding: 0 0.3em;
  border: 2px solid var(--halo);
  border-radius: 1.1em;
  background: var(--navy);
  color: var(--halo);
  /* Any larger, and the stops of a tour would hide each other. */
  font-size: min(1em, 16px);
  box-shadow: 0 2px 6px #0004;

  svg + b {
    padding: 0 0.3em;
  }

  &.level {
    padding: 0 0.7em;
    background: var(--plum);
  }
}

.pin {
  max-width: min(16em, 100vw - 3em);
  padding: 8px 13px;
  border-radius: 1.2em;
  background: var(--ink);
  color: var(--halo);
  font-size: 1.17em;
  box-shadow: 0 4px 12px #0004;

  b {
    display: -webkit-box;
    overflow: hidden;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
  }

  &::after {
    content: '';
    position: absolute;
    top: calc(100% - 1px);
    left: clamp(0.8em, var(--stem) - 7px, 100% - 0.8em - 14px);
    width: 14px;
    height: 9px;
    background: inherit;
    clip-path: polygon(0 0, 100% 0, 50% 100%);
  }
}
