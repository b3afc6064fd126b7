// AsyncStorage uses `localStorage`, which all windows of an origin share. Each window stands for a separate phone with
// its own account, so it gets its own storage. Import this module before any module that reads AsyncStorage.
Object.defineProperty(window, 'localStorage', { value: window.sessionStorage });
