.figure {
  display: block;
  width: 100%;
  max-width: 400px;
  margin: 12px auto 0;
  overflow: visible;
}
.figure path {
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.figure text {
  fill: var(--ink);
  font-size: 13px;
  text-anchor: middle;
  dominant-baseline: central;
}
.figure .line {
  stroke: var(--quiet);
  stroke-width: 1.3;
}
.figure .curve {
  stroke: var(--accent);
  stroke-width: 2.2;
}
.figure .dashed {
  stroke-width: 1.3;
  stroke-dasharray: 4 5;
}
.figure .region {
  fill: var(--accent);
  opacity: 0.2;
}
.figure .vertex {
  fill: var(--fill);
  stroke: var(--accent);
  stroke-width: 1.5;
}
.figure .point {
  fill: var(--accent);
  stroke: var(--accent);
  stroke-width: 2;
}
.figure .open {
  fill: var(--page);
}
.figure .outlined {
  stroke: var(--page);
  stroke-width: 5;
  stroke-linejoin: round;
  paint-order: stroke;
}
.figure .weight-background {
  fill: var(--page);
}
.figure .weight {
  fill: var(--yellow);
  font-weight: 600;
}
.figure .tick {
  fill: var(--quiet);
  font-size: 12px;
}
.figure .align-start {
  text-anchor: start;
}
.figure .align-end {
  text-anchor: end;
}
