@tailwind base;
@tailwind components;
@tailwind utilities;

/* html2canvas finds a font's baseline with an inline image. Tailwind makes it a block, and shared text sinks. */
body > div:last-child > span + img {
  display: inline;
}
