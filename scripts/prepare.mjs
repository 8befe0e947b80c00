// npm runs this before it packs, and when it installs from a git URL. pnpm runs it after every install, where nobody
// asked for a build.
if (!process.env.npm_config_user_agent?.startsWith("pnpm")) await import("./setup.mjs");
