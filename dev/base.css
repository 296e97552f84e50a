@font-face { font-family: 'CommitMono-400Regular'; src: url('../src/app/assets/fonts/CommitMono-400Regular.otf'); }
@font-face { font-family: 'CommitMono-700Regular'; src: url('../src/app/assets/fonts/CommitMono-700Regular.otf'); }
@font-face { font-family: 'DepartureMono-Regular'; src: url('../src/app/assets/fonts/DepartureMono-Regular.otf'); }

html, body, #root { height: 100%; margin: 0; }
#root { display: flex; }
* { scrollbar-width: thin; }
.lock-notice { margin: auto; padding: 24px; font: 16px/1.5 'CommitMono-400Regular'; text-align: center; }
/* As in Yoga, text can be narrower than its longest word. */
[dir='auto'] { min-width: 0; }
[tabindex='-1']:focus { outline: none; }
