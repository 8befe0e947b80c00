@tailwind base;
@tailwind components;
@tailwind utilities;

/* For a browser: the page has its colours, and a spinner, before the script has loaded. */
body {
  @apply bg-background;
  color-scheme: light dark;
}

#root:empty::after {
  @apply m-auto h-6 w-6 animate-spin rounded-full border-[3px] border-primary/20 border-t-primary;
  content: "";
}
