/* The --color-* and --radius-* variables are generated from src/theme/tokens.ts when bundling. */
@import './fonts.css';
@import './base.css';
@import './components.css';
@import './sections.css';
