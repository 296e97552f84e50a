/* The insets and keyboard heights of a 390 x 844 iPhone, and the keyboard height of a 320 x 568 one. */
:root { --safe-area-insets: 47px 0 34px; --keyboard-height: min(336px, 45vh); }
@media (orientation: landscape) { :root { --safe-area-insets: 0 47px 21px; --keyboard-height: min(400px, 52vh); } }

/* react-native-safe-area-context reads the insets from the padding of this element. */
.notch body > [style*='safe-area-inset'] { padding: var(--safe-area-insets) !important; }

.notch body::before, .notch body::after { content: ''; position: fixed; z-index: 10000; margin: auto; pointer-events: none; }
.notch body::before { inset: 0 0 auto; width: 160px; height: 32px; border-radius: 0 0 20px 20px; background: #000; }
.notch body::after { inset: auto 0 8px; width: 134px; height: 5px; border-radius: 3px; background: #888; }
@media (orientation: landscape) { .notch body::before { inset: 0 auto 0 0; width: 32px; height: 160px; border-radius: 0 20px 20px 0; } }

.keyboard-visible #root { box-sizing: border-box; border-bottom: var(--keyboard-height) solid #9a9ea6; }
