html,
body,
#map {
  height: 100%;
  margin: 0;
}
html {
  color-scheme: light dark;
}
body {
  overflow: hidden;
  font-family: system-ui, sans-serif;
  -webkit-user-select: none;
  user-select: none;
  -webkit-touch-callout: none;
  -webkit-tap-highlight-color: transparent;
}
#map {
  background: var(--map-land);
  font: inherit;
  outline-offset: -2px;
}

#credit {
  position: fixed;
  z-index: 1000;
  right: 12px;
  bottom: calc(var(--covered, 0px) + 4px);
  padding: 1px 6px;
  border-radius: 8px;
  background: var(--surface);
  color: var(--secondary);
  font-size: 10px;
  line-height: 14px;
  pointer-events: none;
}

.edge,
.arrows {
  stroke: var(--surface);
}
.road,
.leg {
  stroke: currentColor;
}
.arrows {
  fill: currentColor;
}
.faded {
  opacity: 0.4;
}
/* Above the lines, and under the pins. */
.leaflet-names-pane {
  z-index: 450;
}
.driver {
  box-sizing: border-box;
  border: 3px solid var(--surface);
  border-radius: 50%;
  background: var(--link);
  box-shadow: 0 0 6px var(--link);
}

/* The tip of a pin is on its point. */
.pin {
  --fill: var(--route, var(--action));
  --edge: var(--surface);
  --mark: var(--surface);
  position: absolute;
  left: -14px;
  top: -36px;
  width: 28px;
  height: 36px;
  transform-origin: bottom;
}
.pin svg {
  display: block;
  overflow: visible;
}
.pin .drop {
  fill: var(--fill);
  stroke: var(--edge);
  stroke-width: 2;
  stroke-linejoin: round;
}
.pin .glyph {
  fill: none;
  stroke: var(--mark);
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.pin b {
  position: absolute;
  top: 0;
  width: 100%;
  color: var(--mark);
  font-size: 13px;
  line-height: 28px;
  text-align: center;
}
.pin b.long {
  font-size: 10.5px;
  letter-spacing: -0.4px;
}

.pin[data-kind='start'],
.pin[data-kind='end'] {
  --fill: var(--ink);
}
.pin[data-kind='late'] {
  --fill: var(--late-tint);
  --edge: var(--route, var(--late));
  --mark: var(--late);
}
.pin[data-kind='done'] {
  --fill: var(--done-mark);
}
.pin[data-kind='missed'] {
  --fill: var(--secondary);
}
.pin[data-kind='upcoming'] {
  --fill: var(--surface);
  --edge: var(--field);
  --mark: var(--secondary);
}
.pin[data-kind='current'],
.pin.selected {
  transform: scale(1.25);
}
.pin.selected[data-kind='stop'] {
  --fill: var(--ink);
}

.pin[data-others^='+']::after {
  content: attr(data-others);
  position: absolute;
  top: -5px;
  left: 19px;
  padding: 0 3px;
  border: 1px solid var(--surface);
  border-radius: 8px;
  background: var(--ink);
  color: var(--surface);
  font-size: 9px;
  font-weight: 700;
  line-height: 12px;
}

.pin[data-size='hidden'],
.pin[data-size='dot'] > * {
  display: none;
}
/* A dot's box is larger than it looks, to be found by a finger. */
.pin[data-size='dot'] {
  top: -14px;
  height: 28px;
}
.pin[data-size='dot']::before {
  content: '';
  position: absolute;
  top: 10px;
  left: 10px;
  box-sizing: border-box;
  width: 8px;
  height: 8px;
  border: 1px solid var(--edge);
  border-radius: 50%;
  background: var(--fill);
}

#unmapped {
  position: fixed;
  z-index: 1000;
  top: 12px;
  right: 16px;
  left: 16px;
  padding: 12px;
  border-radius: 12px;
  background: var(--late-tint);
  color: var(--late);
  font-size: 13px;
  line-height: 18px;
  pointer-events: none;
}

.picker {
  position: fixed;
  z-index: 1000;
  top: 50%;
  left: 50%;
  pointer-events: none;
}
