// In a browser, neither gestures nor the keyboard need anything around the app.
export { Fragment as InputRoot } from 'react';
