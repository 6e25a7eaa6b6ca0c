@tailwind base;
@tailwind components;
@tailwind utilities;

/* A browser scrolls even hidden overflow to a focused control, which would lift a sheet off the screen's foot. */
[role='dialog'] > * {
  overflow: clip !important;
}
