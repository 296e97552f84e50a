.lock-screen { display: grid; grid-template-columns: minmax(0, 1fr); gap: 8px; padding: 8px; border-radius: 12px; background: #23211d; color: #f7f7f4; }
.now-playing, .remote-buttons { display: flex; gap: 8px; }
.now-playing img { width: 40px; height: 40px; object-fit: contain; }
.now-playing div { display: grid; }
.now-playing :is(strong, span) { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
.remote-buttons button { flex: 1; }
.workbench:has(input[name='locked']:checked) iframe:first-child { filter: brightness(0.2) blur(2px); pointer-events: none; }
