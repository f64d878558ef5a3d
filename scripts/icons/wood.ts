/** Returns SVG elements for walnut that fills the canvas. The grain is noise with fixed seeds. */
export function drawWood(): string {
  return `
    <linearGradient id="walnut" x2="0" y2="1">
      <stop offset="0" stop-color="#8A5932" />
      <stop offset="1" stop-color="#553620" />
    </linearGradient>
    <filter id="grain" color-interpolation-filters="sRGB">
      <feTurbulence type="fractalNoise" baseFrequency="0.0011 0.034" numOctaves="4" seed="7" />
      <feColorMatrix result="fibers" values="0 0 0 0 0.16  0 0 0 0 0.08  0 0 0 0 0.03  1.1 0 0 0 -0.38" />
      <feTurbulence result="waves" type="fractalNoise" baseFrequency="0.0016 0.0024" seed="4" />
      <feDisplacementMap in="fibers" in2="waves" scale="130" xChannelSelector="R" yChannelSelector="G" />
    </filter>
    <rect width="100%" height="100%" fill="url(#walnut)" />
    <rect width="100%" height="100%" filter="url(#grain)" />`;
}
