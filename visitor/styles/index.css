/* The colours are the tokens of theme.config.cjs, which the build writes in as variables. */
@import "./base.css";
@import "./visit.css";
@import "./call.css";
