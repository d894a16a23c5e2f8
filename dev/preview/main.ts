import './fonts.css';
import { deviceControls } from './device/deviceState';

const MIN_PANEL_LAYOUT_WIDTH = 760;

window.mastlineDevice = deviceControls;

// A wide window shows the panel beside an iframe of this same page. The iframe is phone-sized, so
// it shows the app, and modals and `Dimensions` use its bounds instead of the window's.
if (window.innerWidth >= MIN_PANEL_LAYOUT_WIDTH) {
  import('./panel/renderPanel');
} else {
  import('./renderApp');
}
