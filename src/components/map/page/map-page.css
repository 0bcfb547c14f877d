.map-page {
  position: absolute;
  inset: 0;
  overflow: hidden;
  -webkit-user-select: none;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

.map-container {
  height: 100%;
}

.map-button {
  position: relative;
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: none;
}

.map-button:active {
  opacity: 0.65;
}

.map-cluster-ring {
  display: grid;
  box-sizing: border-box;
  padding: 4px;
  border-radius: 50%;
}

.map-cluster-count {
  display: grid;
  place-items: center;
  border-radius: 50%;
}

.maplibregl-marker:has(.map-fan) {
  z-index: 1;
}

.map-fan {
  display: grid;
  place-items: center;
  border: 1px solid;
  border-radius: 50%;
}

.map-fan > * {
  grid-area: 1 / 1;
}

.map-fan-name {
  position: absolute;
  top: 40px;
  left: -19px;
  width: 82px;
}

@media (prefers-reduced-motion: no-preference) {
  .map-fan {
    animation: map-fan-open 180ms ease-out;
  }
}

@keyframes map-fan-open {
  from {
    opacity: 0;
    transform: scale(0.2);
  }
}
