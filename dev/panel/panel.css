.workbench { flex: 1; display: flex; min-width: 0; background: #cbc4b8; color: #23211d; font: 13px/19px 'CommitMono-400Regular', monospace; }
.devices { flex: 1; display: flex; align-items: center; justify-content: safe center; gap: 32px; padding: 24px; overflow: auto; }
.devices iframe { flex: none; max-height: calc(100% - 20px); border: 10px solid #171411; border-radius: 28px; background: #f7f7f4; box-shadow: 0 16px 48px #0005; }

.panel { flex: none; width: 264px; display: flex; flex-direction: column; gap: 16px; padding: 24px 16px; overflow-y: auto; background: #f7f7f4; }
.panel h1 { margin: 0; font: 22px/28px 'DepartureMono-Regular', monospace; }
.panel p { margin: 0; color: #625d57; }
.panel fieldset { display: flex; flex-direction: column; gap: 8px; min-width: 0; margin: 0; padding: 8px 12px 12px; border: 1px solid #d6cfc3; }
.panel legend { padding: 0 6px; color: #625d57; font-size: 12px; letter-spacing: 0.8px; text-transform: uppercase; }
.panel label { display: flex; align-items: center; justify-content: space-between; gap: 8px; min-height: 28px; }
.panel input { width: 18px; height: 18px; accent-color: #8f4700; }
.panel :is(button, select) { min-width: 0; min-height: 32px; padding: 0 8px; border: 1px solid #8a8175; border-radius: 0; background: none; color: inherit; font: inherit; cursor: pointer; }
.panel button:hover { background: #8a817533; }
.panel button:disabled { opacity: 0.5; cursor: default; }
