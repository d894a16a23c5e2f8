export const PHONE_SIZE = { width: 390, height: 844 };

export const DEFAULT_POSITION = { lat: 6.6018, lng: 3.3515 };

export interface PanelSite {
  code: string;
  name: string;
  lat: number;
  lng: number;
}

/** The content of the JSON file that `PREVIEW_PANEL_FILE` names. */
export interface PanelConfig {
  apiKey: string | null;
  sites: PanelSite[];
  logins: { role: string; email: string; password: string }[];
}
